import { expect, it } from 'vitest';

import {
  dragSlider,
  fingerOn,
  onScreen,
  resume,
  setView,
  waitForPictures,
  watchColours,
} from './support/map.ts';
import {
  at,
  expectText,
  openMap,
  serveStorm,
  SMALL,
  stormAt,
  textOf,
} from './support/mapSession.ts';

import { offsetByKm } from '@storm-alert/domain';

const TOAST = 'Some radar pictures did not load';

const radarOnScreen = (page) => expect.poll(async () => (await onScreen(page)).radarMs);
const waitUntilKept = (page, time) =>
  page.waitForFunction((iso) => {
    const { frames = [] } = JSON.parse(localStorage['storm-alert.radar'] ?? '{}').listing ?? {};
    return frames.findLast(({ kind }) => kind === 'observed')?.time === iso;
  }, new Date(time).toISOString());

/** Makes the app ask for frames, without leaving the Map as a resume does. */
async function reconnect(page) {
  await page.context().setOffline(true);
  await expectText(page, 'updated').toMatch(/^Offline/);
  await page.context().setOffline(false);
}

it('keeps the old picture until a slow map has drawn the new one, and fetches only what is new', async () => {
  const storms = (minutes) => [{ ...stormAt(minutes / 10), radiusKm: 10, peakDbz: 52 }];
  const server = await serveStorm({ frames: 3, storms });
  const page = await openMap(server, SMALL);
  await waitForPictures(page);
  await setView(page, stormAt(0), 10);
  const fetched = page.radarRequests();
  const colours = await watchColours(page, offsetByKm(stormAt(0), -1, 2));
  // The map cuts its shapes in a worker, which takes two messages for each frame.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...message) {
      setTimeout(() => postMessage.apply(this, message), 300);
    };
  });

  await server.publish();
  await resume(page);
  await radarOnScreen(page).toEqual([at(5)]);
  expect((await colours()).length).toBeGreaterThan(2);
  expect((await colours()).filter(({ red, blue }) => red - blue < 100)).toEqual([]);
  const again = page.radarRequests().slice(fetched.length);
  expect(again.filter((url) => fetched.includes(url))).toEqual([]);
});

it('keeps its loop through a refresh that brings one frame, and loads the rest later with no complaint', async () => {
  const server = await serveStorm({ frames: 2 });
  const page = await openMap(server, SMALL);
  await waitUntilKept(page, at(0));
  await page.route('**/forecast.png', (route) => route.fulfill({ status: 503 }));
  await server.publish(undefined, 15);
  await resume(page);
  await page.getByText(TOAST).waitFor();
  await waitUntilKept(page, at(15));

  await page.route(/\/(frames|cells|radar)/, (route) => route.abort());
  await page.reload();
  await expectText(page, 'updated').toBe('Server not reachable – showing data from 16:15');
  await dragSlider(page, 30);
  await radarOnScreen(page).toEqual([at(45)]);
  expect(await textOf(page, 'time-kind')).toBe('Earlier forecast');

  await page.unrouteAll();
  const slow = [];
  await page.route('**/forecast.png', (route) => slow.push(route), { times: 4 });
  await page.clock.install();
  await reconnect(page);
  await expectText(page, 'updated').toBe('Updated 16:15');
  await expect.poll(() => slow.length).toBe(4);
  await page.clock.fastForward(2000);
  expect(await page.getByText(TOAST).count()).toBe(0);
  await Promise.allSettled(slow.map((route) => route.continue()));
  await waitForPictures(page);
  expect([await textOf(page, 'time-kind'), await page.getByText(TOAST).count()]).toEqual([
    'Forecast',
    0,
  ]);
});

it('shows new rain on a device whose storage is full, and still does once it is offline', async () => {
  const rain = (minutes) => [{ ...stormAt(minutes / 10), radiusKm: 40, peakDbz: 37 }];
  const server = await serveStorm({ frames: 2, storms: rain });
  const page = await openMap(server, SMALL);
  await waitUntilKept(page, at(0));
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await server.publish();
  await resume(page);
  await radarOnScreen(page).toEqual([at(5)]);
  await waitForPictures(page);

  await page.context().setOffline(true);
  await dragSlider(page, 30);
  await radarOnScreen(page).toEqual([at(35)]);
  const inRain = offsetByKm(stormAt(0), 0, 42.5);
  await setView(page, inRain, 10);
  const colours = await watchColours(page, inRain);
  const [{ red, blue }] = await colours();
  expect(blue - red).toBeGreaterThan(40);
});

it('goes on refreshing and playing after a cancelled drag, and is at the present 70 minutes later', async () => {
  const server = await serveStorm({ frames: 6 });
  const page = await openMap(server, { ...SMALL, hasTouch: true });
  await waitForPictures(page);
  const band = await page.getByTestId('time-band').boundingBox();
  const xOf = (minutes) => band.x + 10 + ((band.width - 20) * (minutes + 60)) / 120;
  const finger = await fingerOn(page);
  await finger('Start', { x: xOf(0), y: band.y + 22 });
  await finger('Move', { x: xOf(-20), y: band.y + 22 });
  await expectText(page, 'time-label').toBe('−20 min');
  await finger('Cancel');

  await server.publish();
  await reconnect(page);
  await expectText(page, 'time-label').toBe('−25 min');
  await page.getByTestId('play').click();
  await expectText(page, 'time-kind').toBe('Forecast');

  await dragSlider(page, -20);
  await server.publish(undefined, 70);
  await resume(page);
  await expectText(page, 'updated').toBe('Updated 17:15');
  expect([await textOf(page, 'time-label'), await textOf(page, 'time-clock')]).toEqual([
    '0 min',
    '17:15',
  ]);
});
