import { MAX_PLACES, MINUTE_MS } from '@storm-alert/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  withAllErased,
  withCheckIn,
  withoutPlace,
  withPlace,
  withSettings,
} from '../core/stored/edits.ts';
import { freshState } from '../core/stored/schema.ts';
import { differingIds } from '../core/sync/differences.ts';
import { fakeServer, placeNamed, startApp } from './support/device.ts';

const TURIN = { lat: 45.0705, lon: 7.6868 };
const [home, work, farm] = ['Home', 'Work', 'Farm'].map(placeNamed);
let server, app;

const namesOnServer = () => [...server.places.values()].map(({ name }) => name).sort();
const resume = () => app.commit(withCheckIn);
const offerFix = () => app.reporter.offer({ ...TURIN, takenMs: Date.now() });

beforeEach(async () => {
  vi.useFakeTimers();
  server = fakeServer();
  app = startApp(server);
  await app.commit(withSettings, { currentPosEnabled: true, language: 'fr' });
  await app.commit((state) => withPlace(withPlace(state, home), work));
  await offerFix();
  server.log.length = 0;
});
afterEach(() => void vi.useRealTimers());

test('a server that agrees is sent no place, and no position before the throttle allows', async () => {
  await resume();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  await offerFix();
  expect(server.log).toEqual(['register', 'places']);
});

test('a server restored from a backup gets what was added, changed and deleted since', async () => {
  const backup = new Map(server.places);
  await app.commit(withPlace, farm);
  await app.commit(withPlace, { ...home, radiusKm: 20 });
  await app.commit(withoutPlace, work.id);
  Object.assign(server, { places: backup, position: null });

  await resume();
  await offerFix();
  expect(namesOnServer()).toEqual(['Farm', 'Home']);
  expect(server.places.get(home.id).radiusKm).toBe(20);
  expect([server.position, app.store.getState().outbox]).toEqual([TURIN, []]);
});

test('a server found to have forgotten the device gets the position too', async () => {
  await app.commit(withoutPlace, work.id);
  server.forget();
  await app.commit(withPlace, home);
  await offerFix();
  expect([namesOnServer(), server.position]).toEqual([['Home'], TURIN]);
});

test.each([{ name: 'House' }, { lat: 45.1 }, { lon: 7.7 }, { radiusKm: 5 }, { alertsOn: false }])(
  'a copy that differs by %j is sent again',
  (change) => expect(differingIds([home, work], [{ ...home, ...change }, work])).toEqual([home.id]),
);

test('a full server is rid of its old places before it gets the new', () => {
  const old = Array.from({ length: MAX_PLACES }, (_, n) => placeNamed(`Old ${n}`));
  expect(differingIds([home], old)).toEqual([...old.map(({ id }) => id), home.id]);
});

test('a comparison that fails is tried again', async () => {
  server.places.clear();
  server.intercept = (line) => line === 'places' && Promise.reject(new TypeError('No network'));
  await resume();
  server.intercept = () => {};
  await vi.advanceTimersByTimeAsync(5000);
  expect(namesOnServer()).toEqual(['Home', 'Work']);
});

test.each(['put Farm', 'register', 'places'])(
  'a device erased during "%s" stays erased',
  async (during) => {
    server.intercept = (line) => {
      if (line === during) void app.commit(withAllErased);
      if (line === 'erase') void resume();
    };
    await app.commit((state) => withCheckIn(withPlace(state, farm)));
    await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
    await offerFix();
    expect([server.device, server.position]).toEqual([null, null]);
    expect(server.log.slice(-2)).toEqual(['erase', 'new identity']);
    expect(app.store.getState()).toEqual(freshState('fr'));
  },
);

test('someone who starts again before an erasure is confirmed does so as a new device', async () => {
  server.intercept = (line) => line === 'erase' && Promise.reject(new TypeError('No network'));
  await app.commit(withAllErased);
  await app.commit((state) => withPlace(withSettings({ ...state, onboarded: true }, {}), farm));
  await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(new Set(server.log.splice(0))).toEqual(new Set(['erase']));

  server.intercept = () => {};
  await app.restart().flush();
  expect(server.log).toEqual(['erase', 'new identity', 'register', 'places', 'put Farm']);
});
