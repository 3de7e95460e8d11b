import { expect, it } from 'vitest';

import {
  dragSlider,
  drawnMap,
  fingerOn,
  onScreen,
  resume,
  waitForPictures,
} from './support/map.ts';
import { at, expectText, openMap, serveStorm, textOf } from './support/mapSession.ts';

const PICTURES = /\/(tiles|radar)\//;
const SMALL = { viewport: { width: 360, height: 640 } };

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

it('takes a frame that comes 10 minutes later in mid-loop, with no blank, though its forecast hangs', async () => {
  const server = await serveStorm();
  const page = await openMap(server, SMALL);
  await waitForPictures(page, 25);
  await server.publish(undefined, 10);
  const { frames } = await (await fetch(`${server.url}/frames`)).json();
  const [observation] = frames.filter(({ time }) => Date.parse(time) === at(10));
  const folder = (observation.smooth?.rainUrl ?? observation.tileUrlTemplate).split('/')[2];
  const hanging = [];
  await page.route(PICTURES, (route) =>
    route.request().url().includes(folder) ? route.continue() : hanging.push(route),
  );

  await dragSlider(page, 15);
  await (
    await drawnMap(page)
  ).evaluate((map) => {
    const seen = (window.seen = { pictures: new Set(), states: new Set() });
    map.on('render', () => {
      const shown = map
        .getLayersOrder()
        .filter(
          (id) => id.startsWith('radar-') && map.getPaintProperty(id, 'raster-opacity') > 0.1,
        );
      seen.pictures.add(shown.filter((id) => map.isSourceLoaded(id)).length);
      seen.states.add(document.querySelector('[data-testid="time-kind"]').textContent);
    });
  });
  await page.getByTestId('play').click();
  await reconnect(page);
  await expectText(page, 'updated').toBe('Updated 16:10');
  await page.waitForFunction(() => window.seen.states.has('Earlier forecast'));
  await expectText(page, 'time-kind').toBe('Observed');

  await page.unrouteAll();
  await Promise.allSettled(hanging.map((route) => route.continue()));
  await expectText(page, 'time-label').toBe('+60 min');
  const seen = await page.evaluate(() => [
    [...window.seen.pictures],
    [...window.seen.states].sort(),
  ]);
  expect(seen).toEqual([[1], ['Earlier forecast', 'Forecast', 'Observed']]);
});

it('keeps the last good frames through a refresh that fails, and for a start without the server', async () => {
  const server = await serveStorm({ frames: 2 });
  const page = await openMap(server, SMALL);
  await waitUntilKept(page, at(0));
  await page.route(PICTURES, (route) => route.fulfill({ status: 503 }));
  await server.publish();
  await resume(page);
  await page.getByText('Some radar pictures did not load').waitFor();
  await radarOnScreen(page).toEqual([at(0)]);

  await page.route(/\/(frames|cells)/, (route) => route.abort());
  await page.reload();
  await expectText(page, 'updated').toBe('Server not reachable – showing data from 16:00');
  await waitForPictures(page, 14);
  await radarOnScreen(page).toEqual([at(0)]);
});

it('keeps the newest frames when the server lists none, and dates them on another day', async () => {
  const server = await serveStorm({ frames: 2 });
  const page = await openMap(server, SMALL);
  await waitUntilKept(page, at(0));
  await page.reload();
  await waitForPictures(page, 14);
  await server.publish();
  await resume(page);
  await expectText(page, 'updated').toBe('Updated 16:05');

  const listing = await (await fetch(`${server.url}/frames`)).json();
  const json = { ...listing, frames: [], serverTime: new Date(at(24 * 60)).toISOString() };
  await page.route('**/frames', (route) => route.fulfill({ json }));
  await resume(page);
  await expectText(page, 'updated').toBe('Updated 16:05 on 11 Jul');
  await page.waitForTimeout(1000);
  await radarOnScreen(page).toEqual([at(5)]);
  expect(await page.getByTestId('status').count()).toBe(1);
});

it('shows new radar on a device whose storage is full', async () => {
  const server = await serveStorm({ frames: 2 });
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
  expect(await textOf(page, 'time-kind')).toBe('Observed');
});

it('goes on refreshing and playing after a cancelled drag, and is at the present 70 minutes later', async () => {
  const server = await serveStorm();
  const page = await openMap(server, { ...SMALL, hasTouch: true });
  await waitForPictures(page, 25);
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
