import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_RADIUS_KM,
  MAX_PLACE_NAME_LENGTH,
  type Place,
  type Point,
} from '@storm-alert/domain';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { placeFormSchema, type PlaceDraft, type PointError } from '../../core/places/placeForm.ts';
import { savePlace } from '../../state/device/places.ts';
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
  editing?: Place;
  start: Point | null;
}

function draftOf({ editing, start }: Props): PlaceDraft {
  if (!editing) return { name: '', point: start, radiusKm: DEFAULT_RADIUS_KM, alertsOn: true };
  const { name, lat, lon, radiusKm, alertsOn } = editing;
  return { name, point: { lat, lon }, radiusKm, alertsOn };
}

export function PlaceForm(props: Props): ReactElement {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: draftOf(props),
  });
  const { errors, isDirty, isSubmitSuccessful } = formState;
  const { ref: nameInput, ...name } = useController({ control, name: 'name' }).field;
  const point = useController({ control, name: 'point' }).field;
  const radius = useController({ control, name: 'radiusKm' }).field;
  const alerts = useController({ control, name: 'alertsOn' }).field;
  const [suggestedName, setSuggestedName] = useState('');

  useEffect(() => {
    // After the render that lifts the discard guard.
    if (isSubmitSuccessful) router.dismissTo('/places');
  }, [isSubmitSuccessful]);

  function locate(picked: Point, town?: string): void {
    const atOnce = { shouldDirty: true, shouldValidate: true };
    setValue('point', picked, atOnce);
    // A name that the user typed is theirs; one that the search gave follows the search.
    if (town === undefined || name.value !== suggestedName) return;
    setSuggestedName(town);
    setValue('name', town, atOnce);
  }

  function save(): void {
    void handleSubmit(
      (draft) =>
        savePlace(props.id, {
          ...draft.point!,
          name: draft.name,
          radiusKm: draft.radiusKm,
          alertsOn: draft.alertsOn,
        }),
      (invalid) => invalid.point && scroll.current?.scrollTo({ y: 0 }),
    )();
  }

  return (
    <StackPage
      title={t(props.editing ? 'form.editTitle' : 'places.add')}
      footer={<PillButton label={t('form.save')} onPress={save} />}
      scrollRef={scroll}
    >
      <LocationField
        point={point.value}
        radiusKm={radius.value}
        error={errors.point?.message as PointError | undefined}
        onChange={locate}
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
      <DiscardGuard unsaved={isDirty && !isSubmitSuccessful} />
    </StackPage>
  );
}
