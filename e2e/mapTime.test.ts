import { describe, expect, it } from 'vitest';

import { hasRealRadar, REAL_RADAR } from '../server/tests/support/realRadar.ts';
import { finishOnboarding, openApp } from './support/app.ts';
import {
  dragSlider,
  drawnIn,
  drawnMap,
  holdSlider,
  onScreen,
  resume,
  setView,
  waitForPictures,
} from './support/map.ts';
import {
  at,
  expectText,
  openMap,
  serve,
  serveStorm,
  stormAt,
  textOf,
} from './support/mapSession.ts';

import { haversineKm } from '@storm-alert/domain';

const label = (page) => expectText(page, 'time-label');

function centreOf({ geometry }) {
  const middle = (axis) => {
    const values = geometry.coordinates[0].map((position) => position[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return { lon: middle(0), lat: middle(1) };
}

it('acceptance 8: the slider at +30 shows that forecast frame and its cells', async () => {
  const page = await openApp((await serveStorm()).url);
  await finishOnboarding(page);
  await waitForPictures(page, 25);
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
    );
    await waitForPictures(page, 20);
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
  const page = await openMap(await serveStorm({ gaps: [-15] }));
  await waitForPictures(page, 24);
  expect([
    await page.getByTestId('observed-span').count(),
    await page.getByTestId('stop-forecast').count(),
  ]).toEqual([2, 12]);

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
  it('is never blank, and neither it nor a pan or a zoom mounts or fetches anything', async () => {
    const standing = () => [{ ...stormAt(0), radiusKm: 8, peakDbz: 50 }];
    const page = await openMap(await serveStorm({ storms: standing }), {
      viewport: { width: 360, height: 640 },
    });
    await waitForPictures(page, 25);
    const fetched = page.radarRequests().length;
    await setView(page, stormAt(0), 12);

    const map = await drawnMap(page);
    await map.evaluate((drawn) => {
      const seen = (window.seen = { colours: [], labels: new Set(), layers: new Set() });
      drawn.on('render', () => {
        const gl = drawn.getCanvas().getContext('webgl2');
        const pixel = new Uint8Array(4);
        gl.readPixels(
          gl.drawingBufferWidth / 4,
          gl.drawingBufferHeight / 2,
          1,
          1,
          gl.RGBA,
          gl.UNSIGNED_BYTE,
          pixel,
        );
        seen.colours.push(pixel[1]);
        seen.labels.add(document.querySelector('[data-testid="time-label"]').textContent);
        seen.layers.add(drawn.getLayersOrder().join());
      });
    });
    await page.getByTestId('play').click();
    await page.waitForFunction(
      () => window.seen.labels.has('−60 min') && window.seen.labels.has('−5 min'),
    );
    const seen = await page.evaluate(() => ({
      greenest: Math.max(...window.seen.colours),
      layerLists: window.seen.layers.size,
    }));
    // Under the cell's fill, the radar's red has a green of about 65 and bare land about 190.
    expect(seen.greenest).toBeLessThan(110);
    expect(seen.layerLists).toBe(1);
    expect(page.radarRequests()).toHaveLength(fetched);
  });

  it('stops on a touch, on leaving the tab and in the background', async () => {
    const page = await openMap(await serveStorm());
    await waitForPictures(page, 25);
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

it('takes new data on resume, keeps its instant, fetches only what is new, and keeps the layers in order', async () => {
  const server = await serveStorm();
  const page = await openMap(server, { places: [{ name: 'Home', ...stormAt(45) }] });
  await waitForPictures(page, 25);
  await dragSlider(page, 30);
  const fetched = page.radarRequests().length;

  await server.publish();
  await resume(page);
  await label(page).toBe('+25 min');
  expect([await textOf(page, 'time-clock'), await textOf(page, 'updated')]).toEqual([
    '16:30',
    'Updated 16:05',
  ]);

  await waitForPictures(page, 25);
  // Rain and contours for 13 frames, and the cells of one.
  expect(page.radarRequests().length - fetched).toBeLessThanOrEqual(27);
  const order = await (await drawnMap(page)).evaluate((map) => map.getLayersOrder());
  const kinds = order
    .map((id) => /^(radar|cells|borders|town-names|track-line|pins)/.exec(id)?.[1])
    .filter(Boolean);
  expect(kinds.filter((kind, index) => kind !== kinds[index - 1])).toEqual([
    'radar',
    'cells',
    'track-line',
    'borders',
    'town-names',
    'pins',
  ]);
});

it('with no replies, turns amber and forgets a pin left for 10 minutes, and drops the forecast after 30', async () => {
  const page = await openMap(await serveStorm({ frames: 4 }), {
    places: [{ name: 'Home', ...stormAt(45) }],
    before: (fresh) => fresh.clock.install(),
  });
  await waitForPictures(page, 16);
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
});
