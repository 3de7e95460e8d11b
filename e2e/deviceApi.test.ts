// The app's sync and position code against the real server, with no browser.
import { randomUUID } from 'node:crypto';

import { afterEach, expect, test, vi } from 'vitest';

import { createDeviceApi } from '../mobile/core/api/deviceApi.ts';
import {
  withAllErased,
  withCheckIn,
  withPlace,
  withSettings,
} from '../mobile/core/stored/edits.ts';
import { placeNamed, startApp } from '../mobile/tests/support/device.ts';
import { MILAN, TURIN } from './support/phoneUser.ts';
import { serveWeather, stormNear } from './support/weather.ts';

const realFetch = fetch;
const home = placeNamed('Home');

afterEach(() => void vi.unstubAllGlobals());

/** A registered phone that has saved Home in Turin and has reported a position in Milan. */
async function phoneOnServer() {
  const link = { server: await serveWeather(), losesReplies: false };
  vi.stubGlobal('fetch', async (address, init) => {
    const reply = await realFetch(new URL(address, link.server.url), init);
    if (link.losesReplies) throw new TypeError('Network request failed');
    return reply;
  });
  const credential = `${randomUUID()}.${randomUUID()}`;
  const api = createDeviceApi(async () => credential);
  const app = startApp({ api });
  const offerFix = () => app.reporter.offer({ ...MILAN, takenMs: Date.now() });
  await app.commit(withSettings, { currentPosEnabled: true });
  await app.commit(withPlace, home);
  await offerFix();
  const alerted = async () => (await api.alerts()).map(({ target }) => target).sort();
  return { link, api, app, offerFix, alerted };
}

test('alerts follow the current position until it is turned off', async () => {
  const { link, app, alerted } = await phoneOnServer();
  await link.server.publish(stormNear(MILAN, 5));
  await expect.poll(alerted).toEqual(['current']);

  await app.commit(withSettings, { currentPosEnabled: false });
  await link.server.publish(stormNear(MILAN, 5, 4), stormNear(TURIN, 5));
  await expect.poll(alerted).toEqual(['current', 'place']);
});

test('a server that has lost its data gets the places and the position back, and alerts', async () => {
  const { link, app, offerFix, alerted } = await phoneOnServer();
  link.server = await serveWeather();
  await app.commit(withCheckIn);
  await offerFix();
  await link.server.publish(stormNear(MILAN, 5), stormNear(TURIN, 5));
  await expect.poll(alerted).toEqual(['current', 'place']);
});

test('a server that went back in time ends up with the phone’s places', async () => {
  const { api, app } = await phoneOnServer();
  await api.deletePlace(home.id);
  await api.putPlace(randomUUID(), { ...home, name: 'Old' });
  await app.commit(withCheckIn);
  expect(await api.places()).toEqual([home]);
});

test('an erasure whose reply is lost stands, and is confirmed when asked again', async () => {
  const { link, api, app } = await phoneOnServer();
  expect(await api.sendTestAlert()).toBe('no_token');
  link.losesReplies = true;
  await app.commit(withAllErased);
  expect(app.store.getState().erasing).toBe(true);

  link.losesReplies = false;
  await app.sync();
  expect(app.store.getState().erasing).toBe(false);
  await expect(api.sendTestAlert()).rejects.toMatchObject({ status: 401 });
});
