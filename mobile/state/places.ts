import { toIso, type Place, type PlaceBody } from '@storm-alert/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { withoutPlace, withPlace } from '../core/stored/edits.ts';
import { syncStateOf } from '../core/stored/outbox.ts';
import { useStored } from './stored.ts';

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

export function addPlace(fields: PlaceFields): void {
  const now = toIso(Date.now());
  const place = { ...fields, id: randomUUID(), createdAt: now, updatedAt: now };
  useStored.setState((state) => withPlace(state, place));
}

export function changePlace(id: string, changes: Partial<PlaceFields>): void {
  useStored.setState((state) => {
    const place = state.places.find((saved) => saved.id === id);
    return place ? withPlace(state, { ...place, ...changes, updatedAt: toIso(Date.now()) }) : state;
  });
}

export function deletePlace(id: string): void {
  useStored.setState((state) => withoutPlace(state, id));
}
