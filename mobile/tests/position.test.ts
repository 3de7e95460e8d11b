import { HOUR_MS, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { reportStatus } from '../core/position/reportStatus.ts';
import { withSettings } from '../core/stored/edits.ts';
import { fakeServer, startApp } from './support/device.ts';

const TURIN = { lat: 45.0705, lon: 7.6868 };
const ROME = { lat: 41.9028, lon: 12.4964 };
let server, app;

const reports = () => server.log.filter((line) => line === 'position').length;
const unreachable = () => Promise.reject(new TypeError('Network request failed'));
const status = () => reportStatus(app.store.getState().lastReport, Date.now());

function fixAfter(delayMs, point) {
  vi.advanceTimersByTime(delayMs);
  return app.reporter.offer({ ...point, takenMs: Date.now() });
}

beforeEach(async () => {
  vi.useFakeTimers();
  server = fakeServer();
  app = startApp(server);
  await app.commit(withSettings, { currentPosEnabled: true });
  await fixAfter(0, TURIN);
});
afterEach(() => void vi.useRealTimers());

test('a fix a second makes one report in 5 minutes, across restarts of the task', async () => {
  for (let second = 1; second <= 900; second++) {
    app = app.restart();
    await fixAfter(1000, offsetByKm(TURIN, second * 0.03, 0));
  }
  expect(reports()).toBe(1 + 3);
});

test('only a move of more than 1 km is reported', async () => {
  await fixAfter(6 * MINUTE_MS, offsetByKm(TURIN, 0.9, 0));
  expect(server.position).toEqual(TURIN);
  await fixAfter(0, offsetByKm(TURIN, 1.1, 0));
  expect(server.position).toEqual(offsetByKm(TURIN, 1.1, 0));
});

test('someone who stays put reports again after an hour, or on resume once the throttle allows', async () => {
  await fixAfter(HOUR_MS - 1, TURIN);
  expect(reports()).toBe(1);
  await fixAfter(1, TURIN);
  app.reporter.renew();
  await fixAfter(MINUTE_MS, TURIN);
  expect(reports()).toBe(2);
  await fixAfter(4 * MINUTE_MS, TURIN);
  expect(reports()).toBe(3);
});

test('nothing is reported while the toggle is off, and at once when it is on again', async () => {
  await app.commit(withSettings, { currentPosEnabled: false });
  await fixAfter(HOUR_MS, TURIN);
  expect([reports(), status(), server.device.currentPosEnabled]).toEqual([1, 'unknown', false]);

  app.store.setState((state) => withSettings(state, { currentPosEnabled: true }));
  await fixAfter(0, TURIN);
  expect(server.log.slice(-3)).toEqual(['register', 'places', 'position']);
});

test('an old fix is not passed off as the current position', async () => {
  const takenMs = Date.now();
  vi.advanceTimersByTime(2 * HOUR_MS + 1);
  await app.reporter.offer({ ...TURIN, takenMs });
  expect([reports(), status()]).toEqual([1, 'unknown']);
});

test('a report that fails does not count as known', async () => {
  server.intercept = unreachable;
  await fixAfter(2 * HOUR_MS, TURIN);
  expect(status()).toBe('known');
  vi.advanceTimersByTime(1);
  expect(status()).toBe('unknown');
});

test('leaving the coverage clears the position, and the server follows no further', async () => {
  await fixAfter(HOUR_MS, ROME);
  await fixAfter(HOUR_MS, offsetByKm(ROME, 30, 0));
  expect([server.position, status(), reports()]).toEqual([null, 'outside', 2]);
  await fixAfter(HOUR_MS, TURIN);
  expect([server.position, status()]).toEqual([TURIN, 'known']);
});

test('a position back inside the coverage is sent at once, and only then throttled', async () => {
  await fixAfter(HOUR_MS, ROME);
  await fixAfter(1000, TURIN);
  await fixAfter(1000, offsetByKm(TURIN, 5, 0));
  expect([server.position, status()]).toEqual([TURIN, 'known']);
});

test('a server that has forgotten the device is told of it, and then of the position', async () => {
  server.forget();
  await fixAfter(HOUR_MS, TURIN);
  expect(server.position).toEqual(TURIN);
});

test('a failed report is retried after 5 s, and only the one that arrives starts the throttle', async () => {
  const moved = offsetByKm(TURIN, 3, 0);
  server.intercept = unreachable;
  await fixAfter(6 * MINUTE_MS, moved);
  server.intercept = () => {};
  await fixAfter(4999, moved);
  expect(server.position).toEqual(TURIN);
  await fixAfter(1, moved);
  expect(server.position).toEqual(moved);

  await fixAfter(5 * MINUTE_MS - 1, TURIN);
  expect(server.position).toEqual(moved);
  await fixAfter(1, TURIN);
  expect(server.position).toEqual(TURIN);
});

test('a server that stays down is tried less and less often, however many fixes come', async () => {
  const triedAtS = [];
  const startMs = Date.now() + HOUR_MS;
  server.intercept = () => (triedAtS.push((Date.now() - startMs) / 1000), unreachable());
  await fixAfter(HOUR_MS, TURIN);
  for (let second = 0; second < 300; second++) {
    await vi.advanceTimersByTimeAsync(1000);
    await fixAfter(0, TURIN);
  }
  expect(triedAtS).toEqual([0, 5, 35, 155, 275]);
});

test('the retries of a position do not keep a failed change from showing, and then send it', async () => {
  vi.advanceTimersByTime(HOUR_MS);
  server.intercept = unreachable;
  await app.commit(withSettings, { currentPosRadiusKm: 20 });
  for (let second = 0; second < 300; second++) {
    await vi.advanceTimersByTimeAsync(1000);
    await fixAfter(0, TURIN);
  }
  expect(app.store.getState().outbox).toMatchObject([{ failed: true }]);

  server.intercept = () => {};
  await fixAfter(2 * MINUTE_MS, TURIN);
  expect([server.device.currentPosRadiusKm, reports()]).toEqual([20, 2]);
});

test('no retry follows once the toggle is off', async () => {
  server.intercept = unreachable;
  await fixAfter(HOUR_MS, TURIN);
  server.intercept = () => {};
  await app.commit(withSettings, { currentPosEnabled: false });
  await fixAfter(5 * MINUTE_MS, TURIN);
  expect(reports()).toBe(2);
});
