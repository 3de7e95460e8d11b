import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PLACE_NAME_LENGTH, type Point } from '@storm-alert/domain';
import type { Town } from '@storm-alert/domain/towns';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import {
  draftOf,
  editsOf,
  newDraft,
  placeFormSchema,
  relocated,
  type PlaceDraft,
  type PointError,
} from '../../core/places/placeForm.ts';
import type { SavedPlace } from '../../core/stored/schema.ts';
import { useLanguage } from '../../state/device/language.ts';
import { savePlace } from '../../state/device/places.ts';
import { setWaitingDraft, useWaitingDraft } from '../../state/device/waitingDraft.ts';
import { AppText } from '../kit/AppText.tsx';
import { Card, CardBody } from '../kit/Card.tsx';
import { Field, FieldError } from '../kit/Field.tsx';
import { StackPage } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { Row } from '../kit/Row.tsx';
import { Toggle } from '../kit/Toggle.tsx';
import { DiscardGuard } from './DiscardGuard.tsx';
import { LocationField } from './LocationField.tsx';
import { RadiusPicker } from './RadiusPicker.tsx';

interface Props {
  /** Fixed for the form's life, so that a double tap on Save makes one place. */
  id: string;
  editing?: SavedPlace;
  start: Point | null;
}

const AT_ONCE = { shouldDirty: true, shouldValidate: true };

export function PlaceForm({ id, editing, start }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const scroll = useRef<ScrollView>(null);
  const unedited = (): PlaceDraft => (editing ? draftOf(editing) : newDraft(start, language));
  const [defaultValues] = useState(unedited);
  const form = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const { control, handleSubmit, getValues, setValue, formState } = form;
  const { errors, isDirty, isSubmitSuccessful } = formState;
  const { ref: nameInput, ...name } = useController({ control, name: 'name' }).field;
  const point = useController({ control, name: 'point' }).field;
  const search = useController({ control, name: 'search' }).field;
  const radius = useController({ control, name: 'radiusKm' }).field;
  const alerts = useController({ control, name: 'alertsOn' }).field;
  const unsaved = isDirty && !isSubmitSuccessful;

  useEffect(() => {
    // After the render that lifts the discard guard.
    if (isSubmitSuccessful) router.dismissTo('/places');
  }, [isSubmitSuccessful]);

  const inFront = useIsFocused();
  const takeUp = useEffectEvent(() => {
    const { waiting } = useWaitingDraft.getState();
    if (waiting?.id !== id) return;
    form.reset({ ...defaultValues, ...waiting.edits }, { keepDefaultValues: true });
    setWaitingDraft(null);
  });
  const setAside = useEffectEvent(() => {
    if (unsaved)
      setWaitingDraft({ id, isNew: !editing, edits: editsOf(defaultValues, getValues()) });
  });
  useEffect(() => (inFront ? takeUp() : setAside()), [inFront]);

  function locate(to: Town | Point): void {
    const draft = relocated(getValues(), to, language);
    setValue('filledName', draft.filledName);
    setValue('search', draft.search, AT_ONCE);
    setValue('point', draft.point, AT_ONCE);
    if (draft.name !== name.value) setValue('name', draft.name, AT_ONCE);
  }

  function type(query: string): void {
    setValue('search', query, { shouldDirty: true });
    form.clearErrors('search');
  }

  function save(): void {
    void handleSubmit(
      (draft) => {
        const { name, point, radiusKm, alertsOn } = {
          ...unedited(),
          ...editsOf(defaultValues, draft),
        };
        savePlace(id, { name, ...point!, radiusKm, alertsOn });
      },
      (invalid) => {
        if (invalid.point || invalid.search) scroll.current?.scrollTo({ y: 0 });
        else form.setFocus('name');
      },
    )();
  }

  return (
    <StackPage
      title={t(editing ? 'form.editTitle' : 'places.add')}
      footer={<PillButton label={t('form.save')} onPress={save} />}
      scrollRef={scroll}
    >
      <LocationField
        point={point.value}
        radiusKm={radius.value}
        error={errors.point?.message as PointError | undefined}
        search={{
          query: search.value,
          unchosen: Boolean(errors.search),
          onType: type,
          onChoose: locate,
          onUnchosen: () => void form.trigger('search'),
        }}
        onPick={locate}
      />
      <Card>
        <CardBody>
          <AppText kind="row">{t('form.name')}</AppText>
          {/* Above the field, where the keyboard cannot cover it. */}
          {errors.name && (
            <FieldError>{t('form.nameError', { max: MAX_PLACE_NAME_LENGTH })}</FieldError>
          )}
          <Field
            ref={nameInput}
            label={t('form.name')}
            value={name.value}
            onChangeText={name.onChange}
            error={Boolean(errors.name)}
            selectTextOnFocus={name.value === getValues('filledName')}
            returnKeyType="done"
          />
        </CardBody>
        <CardBody>
          <AppText kind="row">{t('form.radius')}</AppText>
          <RadiusPicker label={t('form.radius')} value={radius.value} onChange={radius.onChange} />
        </CardBody>
        <Row label={t('form.alerts')}>
          <Toggle label={t('form.alerts')} on={alerts.value} onChange={alerts.onChange} />
        </Row>
      </Card>
      <DiscardGuard unsaved={unsaved} />
    </StackPage>
  );
}
