import { describe, expect, it } from 'vitest';

import { hasRealRadar, REAL_RADAR } from '../server/tests/support/realRadar.ts';
import {
  dragSlider,
  drawnIn,
  drawnMap,
  holdSlider,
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
  serve,
  serveStorm,
  sharedStorm,
  SMALL,
  stormAt,
  textOf,
} from './support/mapSession.ts';

import { haversineKm, offsetByKm } from '@storm-alert/domain';

const label = (page) => expectText(page, 'time-label');

function centreOf({ geometry }) {
  const middle = (axis) => {
    const values = geometry.coordinates[0].map((position) => position[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return { lon: middle(0), lat: middle(1) };
}

it('acceptance 8: the slider at +30 shows that forecast frame and its cells', async () => {
  const page = await openMap(await sharedStorm(), SMALL);
  await waitForPictures(page);
  await label(page).toBe('0 min');

  await dragSlider(page, 30);
  await label(page).toBe('+30 min');
  expect([await textOf(page, 'time-clock'), await textOf(page, 'time-kind')]).toEqual([
    '16:30',
    'Forecast',
  ]);
  const { radarMs, cellsMs, cells } = await onScreen(page);
  expect([radarMs, cellsMs, cells.length]).toEqual([[at(30)], [at(30)], 1]);
  expect(haversineKm(centreOf(cells[0]), stormAt(30))).toBeLessThan(2);

  await page.getByRole('button', { name: 'Back to now' }).click();
  await label(page).toBe('0 min');
});

it.skipIf(!hasRealRadar)(
  'shows the real storm north of Turin heading east-north-east (needs ../shared/radar)',
  async () => {
    const page = await openMap(
      await serve(['--feed', `${REAL_RADAR}/events/mch-20160711`, '--until', '2016-07-11T21:20Z']),
      SMALL,
    );
    await waitForPictures(page);
    const core = { lat: 45.48, lon: 7.82 };
    const storm = (await onScreen(page)).cells.find(
      (cell) => cell.properties.level >= 3 && haversineKm(centreOf(cell), core) < 8,
    );
    const head = (await drawnIn(page, 'track-heads')).find(({ id }) => id === storm.properties.id);
    expect(head.bearing).toBeGreaterThan(45);
    expect(head.bearing).toBeLessThan(85);
    await dragSlider(page, 30);
    await label(page).toBe('+30 min');
  },
);

it('follows the finger, shows a gap, and steps over it from the keyboard', async () => {
  const page = await openMap(await serveStorm({ frames: 5, gaps: [-15] }), SMALL);
  await waitForPictures(page);
  expect([
    await page.getByTestId('stop-observed').count(),
    await page.getByTestId('stop-forecast').count(),
  ]).toEqual([4, 12]);

  await holdSlider(page, -20);
  await label(page).toBe('−20 min');
  expect(await onScreen(page)).toMatchObject({ radarMs: [at(-20)], cellsMs: [at(-20)] });
  await page.mouse.up();

  const slider = page.getByRole('slider', { name: 'Time' });
  await slider.press('ArrowRight');
  expect(await slider.getAttribute('aria-valuetext')).toBe('−10 min, 15:50, Observed');
  await slider.press('ArrowLeft');
  await label(page).toBe('−20 min');
});

describe('the loop', () => {
  it('is never blank, across its end too, and neither it nor a pan or a zoom fetches anything', async () => {
    const standing = () => [{ ...stormAt(0), radiusKm: 8, peakDbz: 50 }];
    const page = await openMap(await serveStorm({ frames: 3, storms: standing }), SMALL);
    await waitForPictures(page);
    const fetched = page.radarRequests().length;
    await setView(page, stormAt(0), 12);
    const colours = await watchColours(page, offsetByKm(stormAt(0), -1, 1));

    await dragSlider(page, 50);
    await page.getByTestId('play').click();
    await page.waitForFunction(
      () => document.querySelector('[data-testid="time-kind"]').textContent === 'Observed',
    );
    await page.getByTestId('play').dispatchEvent('click');
    await drawnMap(page);
    // A storm's red has a green of under 110, and bare land about 190.
    expect((await colours()).filter(({ green }) => green > 110)).toEqual([]);
    expect(new Set((await colours()).map(({ green }) => green)).size).toBeGreaterThan(2);
    expect(page.radarRequests()).toHaveLength(fetched);
  });

  it('stops on a touch, on leaving the tab and in the background', async () => {
    const page = await openMap(await sharedStorm(), SMALL);
    await waitForPictures(page);
    const interruptions = [
      () => dragSlider(page, 10),
      () => resume(page),
      async () => {
        await page.getByRole('tab', { name: 'Places' }).click();
        await page.getByRole('tab', { name: 'Map' }).click();
      },
    ];
    for (const interrupt of interruptions) {
      await page.getByRole('button', { name: 'Play' }).click();
      await page.getByRole('button', { name: 'Pause' }).waitFor();
      await interrupt();
      await expect.poll(() => page.getByTestId('play').getAttribute('aria-label')).toBe('Play');
    }
  });
});

it('redraws where it was after the browser takes its graphics context away and gives it back', async () => {
  const page = await openMap(await sharedStorm(), SMALL);
  await waitForPictures(page);
  await setView(page, stormAt(30), 9);
  const context = await (
    await drawnMap(page)
  ).evaluateHandle(async (map) => {
    const control = map.getCanvas().getContext('webgl2').getExtension('WEBGL_lose_context');
    control.loseContext();
    await map.once('webglcontextlost');
    return control;
  });
  await dragSlider(page, 30);
  await label(page).toBe('+30 min');
  await context.evaluate((control) => control.restoreContext());

  await expect.poll(async () => (await onScreen(page)).cellsMs).toEqual([at(30)]);
  const colours = await watchColours(page, offsetByKm(stormAt(30), -3, 0.8));
  await expect
    .poll(async () => (await colours()).some(({ red, blue }) => red - blue > 60))
    .toBe(true);
});

it('with no new radar, turns amber after 10 minutes, drops the forecast after 30, and dates it the next day', async () => {
  const page = await openMap(await sharedStorm(), {
    ...SMALL,
    places: [{ name: 'Home', ...stormAt(45) }],
    before: (fresh) => fresh.clock.install(),
  });
  await waitForPictures(page);
  const amber = () =>
    page
      .getByTestId('status')
      .evaluate((capsule) => getComputedStyle(capsule).backgroundColor === 'rgb(233, 161, 59)');
  expect(await amber()).toBe(false);

  await page.route('**/frames', (route) => route.abort());
  await dragSlider(page, -10);
  await label(page).toBe('−10 min');
  await page.getByRole('tab', { name: 'Places' }).click();
  await page.getByText('Current position').first().waitFor();
  await page.clock.fastForward('11:00');
  await page.getByRole('tab', { name: 'Map' }).click();
  await label(page).toBe('0 min');
  await expect.poll(amber).toBe(true);
  await page.getByText('Server not reachable – showing data from 16:00').waitFor();
  expect(await drawnIn(page, 'track-line')).not.toEqual([]);

  await page.clock.fastForward('20:00');
  await expect.poll(() => textOf(page, 'outlook')).toBe('No recent radar');
  await dragSlider(page, 30);
  await label(page).toBe('0 min');
  await expect.poll(() => drawnIn(page, 'track-line')).toEqual([]);

  const listing = await (await fetch(`${(await sharedStorm()).url}/frames`)).json();
  const json = { ...listing, frames: [], serverTime: new Date(at(24 * 60)).toISOString() };
  await page.route('**/frames', (route) => route.fulfill({ json }));
  await resume(page);
  await expectText(page, 'updated').toBe('Updated 16:00 on 11 Jul');
  expect((await onScreen(page)).radarMs).toEqual([at(0)]);
});
