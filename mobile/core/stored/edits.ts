import type { DeviceSettings } from '@storm-alert/domain';

import { enqueue } from './outbox.ts';
import { CHECK_IN, DEVICE, freshState, type SavedPlace, type StoredState } from './schema.ts';

// An edit and its entry in the outbox are one value, so they are stored in one write.

/** Nothing goes to the server before onboarding is over. */
function withQueued(state: StoredState, subject: string): StoredState {
  return state.onboarded ? { ...state, outbox: enqueue(state.outbox, subject) } : state;
}

export const withCheckIn = (state: StoredState): StoredState => withQueued(state, CHECK_IN);

export function withSettings(state: StoredState, changes: Partial<DeviceSettings>): StoredState {
  const settings = { ...state.settings, ...changes };
  const lastReport = settings.currentPosEnabled ? state.lastReport : null;
  return withQueued({ ...state, settings, lastReport }, DEVICE);
}

export function withAllErased({ settings }: StoredState): StoredState {
  return { ...freshState(settings.language), erasing: true };
}

export function withPlace(state: StoredState, place: SavedPlace): StoredState {
  const places = state.places.some(({ id }) => id === place.id)
    ? state.places.map((saved) => (saved.id === place.id ? place : saved))
    : [...state.places, place];
  return { ...state, places, outbox: enqueue(state.outbox, place.id) };
}

export function withoutPlace(state: StoredState, id: string): StoredState {
  const places = state.places.filter((place) => place.id !== id);
  return { ...state, places, outbox: enqueue(state.outbox, id) };
}

/** For places restored from a backup without the secret of the device that owns their ids. */
export function withPlaceId(state: StoredState, oldId: string, id: string): StoredState {
  return {
    ...state,
    places: state.places.map((place) => (place.id === oldId ? { ...place, id } : place)),
    outbox: state.outbox.map((change) =>
      change.subject === oldId ? { ...change, subject: id } : change,
    ),
  };
}
