import { randomUUID } from 'node:crypto';

import { isInCoverage, OUTSIDE_COVERAGE } from '@storm-alert/domain';
import { createStore } from 'zustand/vanilla';

import { Refusal } from '../../core/api/request.ts';
import { createPositionReporter } from '../../core/position/reporter.ts';
import { freshState, parseStoredState } from '../../core/stored/schema.ts';
import { createSyncer } from '../../core/sync/syncer.ts';

const STAMP = '2026-07-11T12:00:00.000Z';

export const placeNamed = (name) => ({
  id: randomUUID(),
  name,
  lat: 45.0705,
  lon: 7.6868,
  radiusKm: 10,
  alertsOn: true,
  createdAt: STAMP,
  updatedAt: STAMP,
});

export const alertWith = (changes = {}) => ({
  id: randomUUID(),
  deviceId: randomUUID(),
  target: 'place',
  placeId: randomUUID(),
  placeName: 'Home',
  radiusKm: 10,
  cellId: 'c1',
  intensity: 3,
  etaMinutes: 15,
  contactAt: new Date(Date.now() + 600_000).toISOString(),
  distanceKm: 18,
  issuedAt: new Date().toISOString(),
  state: 'sent',
  delivery: 'sound',
  ...changes,
});

/** The server's side of the device routes. `intercept` may delay or fail any request. */
export function fakeServer() {
  const server = {
    device: null,
    places: new Map(),
    position: null,
    log: [],
    intercept: (_line) => {},
  };
  const route =
    (describe, act, open = false) =>
    async (...args) => {
      const line = describe(...args);
      server.log.push(line);
      await server.intercept(line);
      if (!open && !server.device) throw new Refusal(401, 'unknown_device', 'Unknown device');
      return act(...args);
    };
  function keepPosition(point) {
    server.position = isInCoverage(point) ? point : null;
    if (!server.position) throw new Refusal(422, OUTSIDE_COVERAGE.code, OUTSIDE_COVERAGE.message);
  }
  const api = {
    register: route(
      () => 'register',
      (body) => (server.device = body),
      true,
    ),
    putPlace: route(
      (_id, { name }) => `put ${name}`,
      (id, body) => server.places.set(id, body),
    ),
    deletePlace: route(
      () => 'delete',
      (id) => server.places.delete(id),
    ),
    reportPosition: route(() => 'position', keepPosition),
    places: route(
      () => 'places',
      () => [...server.places].map(([id, body]) => ({ id, ...body })),
    ),
    deleteDevice: route(
      () => 'erase',
      () => forget(),
      true,
    ),
  };
  const forget = () => Object.assign(server, { device: null, places: new Map(), position: null });
  return Object.assign(server, { api, forget });
}

/** One run of the app. `restart` gives the next run, on what this one had stored. */
export function startApp(server, state = { ...freshState('en'), onboarded: true }) {
  const store = createStore(() => state);
  const network = { online: true };
  const link = { store, api: server.api, isOnline: () => network.online, now: () => Date.now() };
  const describePhone = () => ({
    platform: 'ios',
    timeZone: 'Europe/Rome',
    clientTime: new Date().toISOString(),
  });
  const discardCredential = async () => void server.log?.push('new identity');
  const syncer = createSyncer({ ...link, describePhone, discardCredential, newId: randomUUID });
  return {
    store,
    network,
    ...syncer,
    reporter: createPositionReporter({ ...link, flush: syncer.flush }),
    commit(edit, ...args) {
      store.setState((current) => edit(current, ...args));
      return syncer.sync();
    },
    restart: () => startApp(server, parseStoredState(JSON.stringify(store.getState()))),
  };
}
