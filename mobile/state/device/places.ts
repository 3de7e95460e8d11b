import { toIso, type Place, type PlaceBody } from '@storm-alert/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { withoutPlace, withPlace } from '../../core/stored/edits.ts';
import { syncStateOf } from '../../core/stored/outbox.ts';
import { useStored } from './stored.ts';
import { commit } from './sync.ts';

export function usePlaces(): Place[] {
  const places = useStored((state) => state.places);
  const syncStates = useStored(
    useShallow((state) => state.places.map(({ id }) => syncStateOf(state.outbox, id))),
  );
  return useMemo(
    () => places.map((place, at) => ({ ...place, syncState: syncStates[at]! })),
    [places, syncStates],
  );
}

type PlaceFields = Omit<PlaceBody, 'createdAt' | 'updatedAt'>;

/** Adds the place, or replaces the one with this id. */
export function savePlace(id: string, fields: PlaceFields): void {
  const updatedAt = toIso(Date.now());
  commit((state) => {
    const createdAt = state.places.find((place) => place.id === id)?.createdAt ?? updatedAt;
    return withPlace(state, { ...fields, id, createdAt, updatedAt });
  });
}

export function deletePlace(id: string): void {
  commit((state) => withoutPlace(state, id));
}
