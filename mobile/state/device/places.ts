import { toIso, type PlaceBody } from '@storm-alert/domain';

import { withoutPlace, withPlace } from '../../core/stored/edits.ts';
import type { SavedPlace } from '../../core/stored/schema.ts';
import { useStored } from './stored.ts';
import { commit } from './sync.ts';

export function usePlaces(): SavedPlace[] {
  return useStored((state) => state.places);
}

type PlaceFields = Omit<PlaceBody, 'createdAt' | 'updatedAt'>;

/** Adds the place, or replaces the one with this id. */
export function savePlace(id: string, fields: PlaceFields): void {
  const updatedAt = toIso(Date.now());
  void commit((state) => {
    const createdAt = state.places.find((place) => place.id === id)?.createdAt ?? updatedAt;
    return withPlace(state, { ...fields, id, createdAt, updatedAt });
  });
}

export function deletePlace(id: string): void {
  void commit((state) => withoutPlace(state, id));
}
