import { describe, expect, it } from 'vitest';

import { hasRealRadar, REAL_RADAR } from '../server/tests/support/realRadar.ts';
import {
  drawnIn,
  resume,
  screenPointOf,
  setView,
  setVisibility,
  viewOf,
  waitForPictures,
} from './support/map.ts';
import { drag, tap, tapPin } from './support/mapGestures.ts';
import {
  ASTI,
  expectText,
  openMap,
  serve,
  serveStorm,
  sharedStorm,
  SMALL,
  stormAt,
} from './support/mapSession.ts';
import { button, MILAN, openTab, rowOf } from './support/phoneUser.ts';

import { haversineKm, HOUR_MS, offsetByKm } from '@storm-alert/domain';

const HOME = { name: 'Home', ...ASTI };
const WORK = { name: 'Work', ...MILAN };

const valuesIn = async (page, layer, name) =>
  [...new Set((await drawnIn(page, layer)).map((properties) => properties[name]))].sort();
const expectPins = (page) => expect.poll(() => valuesIn(page, 'pins', 'image'));

async function expectFramed(page, ...points) {
  await expect.poll(async () => (await viewOf(page)).zoom).toBeGreaterThan(7);
  const panel = await page.getByTestId('outlook-panel').boundingBox();
  for (const point of points) {
    await expect
      .poll(() => screenPointOf(page, point))
      .toSatisfy(({ x, y }) => x > 58 && x < panel.width - 58 && y > 58 && y < panel.y);
  }
}

async function stayAwayAnHour(page) {
  await setVisibility(page, 'hidden');
  await page.evaluate(`{ const now = Date.now; Date.now = () => now() + ${HOUR_MS}; }`);
  await setVisibility(page, 'visible');
}

describe('the Map opens', () => {
  it('on a threatened place and its storm, with zones and each place’s state, until it is moved', async () => {
    const server = await serveStorm({ frames: 4 });
    const page = await openMap(server, { ...SMALL, places: [WORK, HOME] });
    await expectFramed(page, ASTI, stormAt(0));
    expect(await page.getByTestId('cell-sheet').count()).toBe(0);
    await expect.poll(() => valuesIn(page, 'chance-fill', 'percent')).toEqual([20, 40, 60]);
    await expect.poll(() => drawnIn(page, 'chance-labels')).not.toEqual([]);
    await expect
      .poll(() => valuesIn(page, 'pin-threats', 'label'))
      .toEqual([expect.stringMatching(/^Home\n\d0%.*16:\d\d$/)]);

    await drag(page, { x: 60, y: 120 }, { x: 200, y: 250 });
    await setView(page, offsetByKm(ASTI, 40, 20), 6);
    await expectPins(page).toEqual(['pin-3', 'pin-clear']);
    const moved = await viewOf(page);
    await server.publish([{ ...MILAN, radiusKm: 6, peakDbz: 60 }]);
    await resume(page);
    await expectPins(page).toContain('pin-4');
    await expectText(page, 'outlook-panel').toContain('Work');
    expect(await viewOf(page)).toEqual(moved);
  });

  it('on a threatened position, and afresh after an hour away', async () => {
    const page = await openMap(await sharedStorm(), {
      ...SMALL,
      places: [WORK],
      permissions: ['geolocation'],
      geolocation: { latitude: ASTI.lat, longitude: ASTI.lon },
    });
    await expectFramed(page, ASTI, stormAt(0));
    await page.getByTestId('user-dot').waitFor();
    await expectText(page, 'outlook-panel').toMatch(/Current position.*Strong/);
    await drag(page, { x: 60, y: 120 }, { x: 200, y: 250 });
    await setView(page, MILAN, 6);
    await stayAwayAnHour(page);
    await expectFramed(page, ASTI, stormAt(0));

    // What another screen asks for on the way back must stand. No reply may set the clock back.
    await page.route('**/frames', (route) => route.abort());
    await openTab(page, 'Places');
    await stayAwayAnHour(page);
    await rowOf(page, 'Work').getByText('No recent radar').click();
    await page.getByTestId('play').waitFor();
    await viewOf(page);
    await expectText(page, 'outlook-panel').toMatch(/^\W*Work/);
  });
});

it('gives a tapped spot its outlook, sends and stores nothing, and saves it as the panel’s place', async () => {
  const page = await openMap(await sharedStorm(), { ...SMALL, places: [WORK] });
  await waitForPictures(page);
  expect((await viewOf(page)).zoom).toBeLessThan(6);
  await tapPin(page, WORK);
  await tap(page, { lat: 45.74, lon: 6.3 });
  await expectText(page, 'toast').toContain('outside radar coverage');

  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  // Asti's latitude, but not the seconds of a timestamp.
  const latitude = /44\.(89|90)(?!\dZ)/;
  const traces = async () => ({
    sent: latitude.test(sent.join()),
    stored: latitude.test(await page.evaluate(() => JSON.stringify(localStorage))),
  });
  await setView(page, ASTI, 9);
  await tap(page, ASTI);
  await expectPins(page).toEqual(['pin-spot']);
  await tapPin(page, ASTI);
  await expectText(page, 'outlook-panel').toContain('Work');
  await setView(page, offsetByKm(ASTI, 10, 0), 9);
  await tap(page, ASTI);
  await expectText(page, 'outlook-panel').toMatch(/Asti.*Strong.*\d0%/);
  await page.getByTestId('place-strip').waitFor();
  expect(await traces()).toEqual({ sent: false, stored: false });

  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Vineyard');
  await button(page, 'Save').last().click();
  await expectText(page, 'outlook-panel').toMatch(/^\W*Vineyard/);
  await expectPins(page).toEqual(['pin-3']);
  await expect.poll(traces).toEqual({ sent: true, stored: true });
});

it.skipIf(!hasRealRadar)(
  'opens the sheet of a recorded storm beside a pin, near and far',
  async () => {
    const feed = `${REAL_RADAR}/events/mch-20160711`;
    const server = await serve(['--feed', feed, '--until', '2016-07-11T20:55Z']);
    const place = { name: 'Home', lat: 45.3824, lon: 7.7119 };
    const page = await openMap(server, { ...SMALL, places: [place] });
    const { cells } = await (await fetch(`${server.url}/cells?time=2016-07-11T20:55:00Z`)).json();
    const [storm] = cells
      .map((cell) => ({ lat: cell.centroidLat, lon: cell.centroidLon }))
      .sort((a, b) => haversineKm(a, place) - haversineKm(b, place));
    await expectFramed(page, place, storm);
    for (const zoom of [(await viewOf(page)).zoom, 5.6]) {
      await setView(page, place, zoom);
      await tap(page, storm);
      await page.getByTestId('cell-sheet').waitFor();
      await button(page, 'Close').click();
      await page.getByTestId('cell-sheet').waitFor({ state: 'detached' });
    }
  },
);
