import { MAX_PLACES, type Point } from '@storm-alert/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaces } from '../../state/device/places.ts';
import { useWaitingDraft } from '../../state/device/waitingDraft.ts';
import { randomUUID } from '../../state/platform/uuid';
import { Intro } from '../kit/Intro.tsx';
import { StackPage } from '../kit/Page.tsx';
import { PlaceForm } from './PlaceForm.tsx';

/** The form for a saved place or a new one, or the reason why there can be none. */
export function PlaceEditor({ id, start }: { id?: string; start: Point | null }): ReactElement {
  const { t } = useTranslation();
  const places = usePlaces();
  const { waiting } = useWaitingDraft();
  const [newId] = useState(() => (waiting?.isNew && !start ? waiting.id : randomUUID()));
  const editing = places.find((place) => place.id === id);
  const others = places.filter((place) => place.id !== newId);

  if (editing) return <PlaceForm id={editing.id} editing={editing} start={null} />;
  if (!id && others.length < MAX_PLACES) return <PlaceForm id={newId} start={start} />;
  return (
    <StackPage title={t(id ? 'form.editTitle' : 'places.add')}>
      <Intro
        icon="location-outline"
        body={id ? t('form.gone') : t('places.full', { max: MAX_PLACES })}
      />
    </StackPage>
  );
}
