import { describe, expect, it } from 'vitest';

import {
  dragSlider,
  drawnMap,
  fingerOn,
  onScreen,
  screenPointOf,
  setView,
  viewOf,
  waitForPictures,
} from './support/map.ts';
import { drag, tap, tapPin, toggleLayers } from './support/mapGestures.ts';
import {
  ASTI,
  at,
  expectText,
  openMap,
  sharedStorm,
  SMALL,
  stormAt,
  textOf,
} from './support/mapSession.ts';
import { MILAN, openTab } from './support/phoneUser.ts';

import { haversineKm, LANGUAGES, offsetByKm, toIso } from '@storm-alert/domain';

const HOME = { name: 'Home', ...stormAt(30) };

const bottomOf = ({ y, height }) => y + height;

it('leaves the map 55% of a small phone under a threat, in every language', async () => {
  const server = await sharedStorm();
  for (const language of LANGUAGES) {
    const places = [HOME, { name: 'Work', ...MILAN }];
    const page = await openMap(server, { ...SMALL, places, language });
    await expectText(page, 'outlook').toMatch(/strong|fort/i);
    expect((await page.getByTestId('outlook-panel').boundingBox()).y).toBeGreaterThanOrEqual(352);
    await page.close();
  }
});

it('keeps its view and its radar through a change of language and of scheme', async () => {
  const page = await openMap(await sharedStorm(), SMALL);
  await waitForPictures(page);
  await setView(page, ASTI, 9);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await openTab(page, 'Mappa');
  await expectText(page, 'updated').toBe('Aggiornato alle 16:00');
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForPictures(page);
  expect((await onScreen(page)).radarMs).toEqual([at(0)]);
  expect(haversineKm(await viewOf(page), ASTI)).toBeLessThan(0.1);
});

it('opens again on the coverage, with temperatures as they were and the radar on', async () => {
  const keptBy02 = { view: { ...ASTI, zoom: 9 }, temperaturesOn: true, stripOpen: false };
  const page = await openMap(await sharedStorm(), {
    ...SMALL,
    before: (fresh) =>
      fresh.addInitScript(`localStorage['storm-alert.map'] ??= '${JSON.stringify(keptBy02)}'`),
  });
  expect((await viewOf(page)).zoom).toBeLessThan(6);
  expect(await page.evaluate(() => localStorage['storm-alert.map'])).not.toContain('view');
  await setView(page, ASTI, 9);
  await toggleLayers(page, 'Radar', 'Temperatures');
  await page.getByText('Radar layer is off').waitFor();
  await page.reload();
  expect((await viewOf(page)).zoom).toBeLessThan(6);
  await page.getByRole('button', { name: 'Layers' }).click();
  const isOn = (name) => page.getByRole('switch', { name }).isChecked();
  expect([await isOn('Radar'), await isOn('Temperatures')]).toEqual([true, false]);
});

it('says when temperatures have not loaded, and that they are current while the slider is not', async () => {
  const station = {
    stationId: 'asti',
    name: 'Asti',
    ...ASTI,
    tempC: 23.4,
    observedAt: toIso(at(0)),
  };
  let reply = { status: 503 };
  const page = await openMap(await sharedStorm(), {
    ...SMALL,
    before: (fresh) => fresh.route('**/stations', (route) => route.fulfill(reply)),
  });
  await setView(page, ASTI, 12);
  await expectText(page, 'status').toContain('Temperatures did not load');
  reply = { json: { stations: [station] } };
  await page.reload();
  await waitForPictures(page);
  await setView(page, ASTI, 12);
  expect(await textOf(page, 'status')).not.toContain('Temperatures');
  await dragSlider(page, 30);
  await expectText(page, 'status').toContain('Temperatures are the current ones');
});

it('keeps a toast clear of the panel, and on the Map', async () => {
  const page = await openMap(await sharedStorm(), { ...SMALL, places: [HOME] });
  await drawnMap(page);
  await page.getByRole('button', { name: 'Locate me' }).click();
  const toast = page.getByText('Location is not allowed, so the map');
  expect(bottomOf(await toast.boundingBox())).toBeLessThan(
    (await page.getByTestId('outlook-panel').boundingBox()).y,
  );
  await openTab(page, 'Places');
  expect(await toast.count()).toBe(0);
});

it('takes a press anywhere on the slider’s 44 points, with the thumb in their middle', async () => {
  const page = await openMap(await sharedStorm(), SMALL);
  await waitForPictures(page);
  const band = await page.getByTestId('time-band').boundingBox();
  const thumb = await page.getByTestId('time-thumb').boundingBox();
  expect([band.height, thumb.y + thumb.height / 2]).toEqual([44, band.y + 22]);
  await page.mouse.click(band.x + band.width / 4 + 5, band.y + 1);
  await expectText(page, 'time-label').toBe('−30 min');
  await page.mouse.click(band.x + (3 * band.width) / 4 - 5, band.y + 43);
  await expectText(page, 'time-label').toBe('+30 min');
});

describe('the reader’s move', () => {
  async function playWithSheet(options) {
    const page = await openMap(await sharedStorm(), options);
    await waitForPictures(page);
    await setView(page, stormAt(0), 10);
    await tap(page, stormAt(0));
    await page.getByTestId('cell-sheet').waitFor();
    const { lon } = await viewOf(page);
    await page.getByTestId('play').click();
    await expect.poll(async () => (await viewOf(page)).lon).toBeGreaterThan(lon + 0.02);
    return page;
  }

  async function twoSteps(page) {
    for (let step = 0; step < 2; step++)
      await expectText(page, 'time-label').not.toBe(await textOf(page, 'time-label'));
  }

  it('ends the camera’s following of a cell', async () => {
    const page = await playWithSheet();
    await drag(page, { x: 60, y: 150 }, { x: 200, y: 380 });
    const moved = await viewOf(page);
    await twoSteps(page);
    expect(await viewOf(page)).toEqual(moved);
  });

  it('to "locate me" holds too, and leaves a threatened place in the panel', async () => {
    const page = await playWithSheet({
      places: [HOME],
      permissions: ['geolocation'],
      geolocation: { latitude: MILAN.lat, longitude: MILAN.lon },
    });
    await page.getByRole('button', { name: 'Locate me' }).click();
    await expect.poll(async () => (await viewOf(page)).lon).toBeCloseTo(MILAN.lon);
    await twoSteps(page);
    expect((await viewOf(page)).lon).toBeCloseTo(MILAN.lon);
    expect(await textOf(page, 'outlook-panel')).toMatch(/^\W*Home.*Strong/);
  });
});

it('gives a tap to the pin beside a storm, and keeps a held point where the finger was', async () => {
  const places = [
    { name: 'Home', ...stormAt(30) },
    { name: 'Hut', ...offsetByKm(stormAt(0), 0, -26) },
  ];
  const page = await openMap(await sharedStorm(), { places, hasTouch: true });
  await waitForPictures(page);
  await setView(page, stormAt(0), 6);
  await tapPin(page, places[1]);
  await expectText(page, 'outlook-panel').toMatch(/^\W*Hut/);
  expect(await page.getByTestId('cell-sheet').count()).toBe(0);

  await setView(page, ASTI, 8);
  const finger = await fingerOn(page);
  const held = offsetByKm(ASTI, 15, 0);
  await finger('Start', await screenPointOf(page, held));
  const smallMap = await drawnMap(page, 'place-map');
  await finger('End');
  await page.waitForTimeout(500);
  const { features } = await smallMap.evaluate((map) => map.getSource('pins').getData());
  const [lon, lat] = features[0].geometry.coordinates;
  expect(haversineKm({ lat, lon }, held)).toBeLessThan(0.5);
});
