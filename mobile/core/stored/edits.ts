import type { DeviceSettings } from '@storm-alert/domain';

import { enqueue } from './outbox.ts';
import { DEVICE, NO_REPORT, type SavedPlace, type StoredState } from './schema.ts';

// An edit and its entry in the outbox are one value, so they are stored in one write.

/** Nothing goes to the server before onboarding is over. */
export function withDeviceQueued(state: StoredState): StoredState {
  return state.onboarded ? { ...state, outbox: enqueue(state.outbox, DEVICE) } : state;
}

export function withSettings(state: StoredState, changes: Partial<DeviceSettings>): StoredState {
  const settings = { ...state.settings, ...changes };
  const forgotten = settings.currentPosEnabled ? {} : NO_REPORT;
  return withDeviceQueued({ ...state, settings, ...forgotten });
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
