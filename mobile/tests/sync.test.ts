import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Refusal } from '../core/api/request.ts';
import { withCheckIn, withoutPlace, withPlace, withSettings } from '../core/stored/edits.ts';
import { syncStateOf } from '../core/stored/outbox.ts';
import { fakeServer, placeNamed, startApp } from './support/device.ts';

const [home, work] = [placeNamed('Home'), placeNamed('Work')];
let server, app;

const stateOf = ({ id }) => syncStateOf(app.store.getState().outbox, id);
const namesOnServer = () => [...server.places.values()].map(({ name }) => name);
const unreachable = () => Promise.reject(new TypeError('Network request failed'));

async function register() {
  server = fakeServer();
  app = startApp(server);
  await app.commit(withCheckIn);
  server.log.length = 0;
}

beforeEach(() => (vi.useFakeTimers(), register()));
afterEach(() => void vi.useRealTimers());

test('edits made offline stay pending, outlive the app, and go out in order', async () => {
  app.network.online = false;
  await app.commit(withPlace, home);
  await app.commit(withSettings, { language: 'fr' });
  await app.commit(withPlace, work);
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect([stateOf(home), server.log]).toEqual(['pending', []]);

  app = app.restart();
  await app.sync();
  expect(server.log.filter((line) => line !== 'places')).toEqual([
    'put Home',
    'register',
    'put Work',
  ]);
  expect(server.device).toMatchObject({ language: 'fr', clientTime: new Date().toISOString() });
  expect(stateOf(work)).toBe('synced');
});

test('a change is tried again after 5 s, 30 s and 2 min, then fails until retried', async () => {
  const triedAtS = [];
  const startMs = Date.now();
  server.intercept = () => (triedAtS.push((Date.now() - startMs) / 1000), unreachable());
  await app.commit(withPlace, home);
  await vi.advanceTimersByTimeAsync(154_000);
  expect(stateOf(home)).toBe('pending');
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect([triedAtS, stateOf(home)]).toEqual([[0, 5, 35, 155], 'failed']);

  server.intercept = () => {};
  await app.sync();
  expect([stateOf(home), namesOnServer()]).toEqual(['synced', ['Home']]);
});

test('a burst of answers brings one more attempt, which leaves a failure showing', async () => {
  server.intercept = unreachable;
  await app.commit(withPlace, home);
  await vi.advanceTimersByTimeAsync(3_600_000);
  server.log.length = 0;
  for (let answer = 0; answer < 40; answer++) {
    app.onAnswer();
    await vi.advanceTimersByTimeAsync(100);
  }
  expect([server.log, stateOf(home)]).toEqual([['put Home'], 'failed']);
});

test('retries count only while online', async () => {
  server.intercept = unreachable;
  await app.commit(withPlace, home);
  app.network.online = false;
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect([server.log.length, stateOf(home)]).toEqual([1, 'pending']);
});

test.each([
  [422, 'failed', 'synced'],
  [429, 'pending', 'pending'],
  [503, 'pending', 'pending'],
])('a %i leaves its place %s and the next one %s', async (status, first, second) => {
  server.intercept = (line) => line === 'put Home' && Promise.reject(new Refusal(status, '', ''));
  await app.commit((state) => withPlace(withPlace(state, home), work));
  expect([stateOf(home), stateOf(work)]).toEqual([first, second]);
});

test('a restored place whose id belongs to the old phone is saved under a new one', async () => {
  const taken = new Refusal(409, 'id_taken', '');
  server.intercept = () => server.log.length === 1 && Promise.reject(taken);
  await app.commit(withPlace, home);
  const [place] = app.store.getState().places;
  expect(place.id).not.toBe(home.id);
  expect([stateOf(place), [...server.places.keys()]]).toEqual(['synced', [place.id]]);
});

test('an edit made while the last one is on its way is sent too', async () => {
  server.intercept = (line) => {
    if (line === 'put Home') void app.commit(withPlace, { ...home, name: 'House' });
  };
  await app.commit(withPlace, home);
  expect(namesOnServer()).toEqual(['House']);
});

test.each([
  ['a launch', withCheckIn, ['Home']],
  ['an edit', (state) => withPlace(state, work), ['Home', 'Work']],
])(
  'a server that has forgotten the device gets every place back after %s',
  async (_, edit, names) => {
    await app.commit(withPlace, home);
    server.forget();
    await app.commit(edit);
    expect(namesOnServer().sort()).toEqual(names);
    expect(app.store.getState().outbox).toEqual([]);
  },
);

test('after any mix of edits, outages, restarts and resets, the server ends up agreeing', async () => {
  const steps = {
    saveHome: (n) => app.commit(withPlace, { ...home, name: `Home ${n}` }),
    saveWork: (n) => app.commit(withPlace, { ...work, name: `Work ${n}` }),
    deleteHome: () => app.commit(withoutPlace, home.id),
    flipNetwork: () => (app.network.online = !app.network.online),
    fail: () => (server.intercept = unreachable),
    recover: () => (server.intercept = () => {}),
    wait: () => vi.advanceTimersByTimeAsync(40_000),
    answer: () => app.flush(),
    forget: () => server.forget(),
    restart: () => (vi.clearAllTimers(), (app = app.restart()), app.commit(withCheckIn)),
  };
  const step = fc.constantFrom(...Object.keys(steps));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (names) => {
      vi.clearAllTimers();
      await register();
      for (const [n, name] of [...names, 'recover', 'restart'].entries()) await steps[name](n);
      const { places, outbox } = app.store.getState();
      expect(outbox).toEqual([]);
      expect(namesOnServer().sort()).toEqual(places.map(({ name }) => name).sort());
    }),
    { numRuns: 500 },
  );
});
