// What only the browser build does, on fakes for the browser's own objects.
import { z } from 'zod';

import { eraseAllData } from '../../state/device/eraseData.ts';
import { credential } from '../../state/device/identity.ts';
import { STATE_KEY, useStored } from '../../state/device/stored.ts';
import { randomUUID } from '../../state/platform/uuid.web.ts';
import { pushChannel } from '../../state/push/channel.web.ts';
import { alertWith, placeNamed } from '../support/device.ts';
import { installed, serve } from './launch.ts';

jest.mock('../../state/platform/vault', () =>
  jest.requireActual('../../state/platform/vault.web.ts'),
);

let server, shown, stop;
beforeEach(() => {
  jest.useFakeTimers();
  server = serve();
  useStored.setState(installed());
  const items = new Map();
  global.localStorage = { getItem: (key) => items.get(key), setItem: items.set.bind(items) };
  shown = [];
  global.Notification = jest.fn((title, options) => void shown.push({ title, ...options }));
  Notification.permission = 'granted';
  stop = pushChannel.onReceive(() => {});
});
afterEach(() => stop());

test('a frame’s alerts make one notification, once, led by the first', async () => {
  const frameTime = new Date().toISOString();
  server.alerts.push(alertWith({ frameTime }), alertWith({ frameTime, placeName: 'Cottage' }));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(shown).toMatchObject([
    { title: 'Home', body: expect.stringContaining('Cottage'), silent: false },
  ]);
});

test('a page that finds its device forgotten registers again', async () => {
  await jest.advanceTimersByTimeAsync(3000);
  expect(server.writes).toEqual([]);
  server.answer(/^GET \/alerts/, 401);
  await jest.advanceTimersByTimeAsync(3000);
  expect(server.writes).toMatchObject([{ route: 'POST /devices' }]);
});

test('an erasure that does not get through is repeated for the same device', async () => {
  const owner = await credential();
  server.answer(/^DELETE/, 'lost');
  eraseAllData();
  await jest.advanceTimersByTimeAsync(1000);
  server.recover();
  await jest.advanceTimersByTimeAsync(5000);
  const erasure = { route: 'DELETE /devices', authorization: `Bearer ${owner}` };
  expect(server.writes).toEqual([erasure, erasure]);
  expect(await credential()).not.toBe(owner);
});

test('a page on plain HTTP, which lacks crypto.randomUUID, makes valid ids', () => {
  const missing = jest.spyOn(crypto, 'randomUUID');
  const ids = Array.from({ length: 100 }, randomUUID);
  expect(new Set(z.array(z.uuidv4()).parse(ids)).size).toBe(100);
  expect(missing).not.toHaveBeenCalled();
});

test('a tab takes up what another has saved, so that it cannot undo it', async () => {
  global.addEventListener = jest.fn();
  await jest.isolateModulesAsync(async () => {
    jest.doMock('react-native', () => ({ Platform: { OS: 'web' } }));
    jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
    const tab = jest.requireActual('../../state/device/stored.ts');
    const saved = { ...installed(), places: [placeNamed('Home')] };
    const [, onStorage] = addEventListener.mock.calls.find(([type]) => type === 'storage');
    onStorage({ key: STATE_KEY, newValue: JSON.stringify(saved) });
    expect(tab.useStored.getState()).toEqual(saved);
  });
});
