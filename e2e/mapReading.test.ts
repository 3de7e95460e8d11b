import { describe, expect, it } from 'vitest';

import {
  dragSlider,
  drawnIn,
  drawnMap,
  onScreen,
  screenPointOf,
  setView,
  waitForPictures,
} from './support/map.ts';
import { tap, toggleLayers } from './support/mapGestures.ts';
import {
  ASTI,
  openMap,
  serve,
  serveStorm,
  sharedStorm,
  SMALL,
  stormAt,
  textOf,
} from './support/mapSession.ts';

import { offsetByKm } from '@storm-alert/domain';

const TURIN = { lat: 45.0705, lon: 7.6868 };
const HOME = { name: 'Home', ...ASTI };

it('acceptance 9: temperatures appear at zoom 12 and go below 11', async () => {
  const page = await openMap(await serve(['--feed', 'stand-in']));
  const asked = [];
  page.on('request', (request) => request.url().endsWith('/stations') && asked.push(request));
  await page.getByText('Simulated storms').waitFor();
  const labels = async () => (await drawnIn(page, 'station-temperatures')).map(({ text }) => text);

  await setView(page, TURIN, 9);
  expect([await labels(), asked]).toEqual([[], []]);
  await setView(page, TURIN, 12);
  await expect.poll(labels).toContainEqual(expect.stringMatching(/^−?\d+\.\d°$/));
  await toggleLayers(page, 'Temperatures');
  await expect.poll(labels).toEqual([]);
  await toggleLayers(page, 'Temperatures');
  await expect.poll(labels).not.toEqual([]);
  await setView(page, TURIN, 10.9);
  await expect.poll(labels).toEqual([]);
});

it('tells a place when the storm comes, and scrubs from its strip', async () => {
  const page = await openMap(await sharedStorm(), {
    places: [{ name: 'Genova', lat: 44.4048, lon: 8.9444 }, HOME],
  });
  await waitForPictures(page);
  expect(await textOf(page, 'outlook-panel')).toMatch(/^\W*Home.*Strong.*\d0%.*16:[23]\d/);

  const strip = await page.getByTestId('place-strip').boundingBox();
  await page.mouse.click(strip.x + strip.width - 28, strip.y + 10);
  await expect.poll(() => textOf(page, 'time-label')).toBe('+60 min');

  await page.getByRole('button', { name: /Choose place/ }).click();
  await page.getByRole('menuitem', { name: 'Genova' }).click();
  await expect.poll(() => textOf(page, 'outlook')).toBe('No storm on the way');
});

it('opens a tapped cell, names the place it misses and the one it reaches, and follows it clear of the sheet', async () => {
  const behind = { name: 'Barn', radiusKm: 5, ...offsetByKm(stormAt(0), -18, 0) };
  const page = await openMap(await sharedStorm(), {
    places: [behind, HOME],
    ...SMALL,
  });
  await waitForPictures(page);
  await setView(page, stormAt(0), 9);
  await tap(page, stormAt(0));

  const sheet = page.getByTestId('cell-sheet');
  for (const fact of [
    /Strong/,
    /5[12] dBZ · steady/,
    /Heading east at 4[6-9] km\/h/,
    /Barn.*stays more than 5\skm away/,
    /Home.*Within 10\skm/,
  ]) {
    await expect.poll(() => sheet.textContent()).toMatch(fact);
  }

  await dragSlider(page, 60);
  await expect
    .poll(async () => {
      const { x, y } = await screenPointOf(page, stormAt(60));
      return x > 0 && x < 360 && y > 0 && y < (await sheet.boundingBox()).y;
    })
    .toBe(true);

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect.poll(() => sheet.count()).toBe(0);
});

it('in a crowded sky with three places in one town, draws every heading, few labels and the towns’ names', async () => {
  const storms = (minutes) =>
    Array.from({ length: 25 }, (_, i) => ({
      ...offsetByKm(
        ASTI,
        17 * (i % 5) - 40 + 0.4 * minutes,
        17 * Math.floor(i / 5) - 42 + 0.3 * minutes,
      ),
      radiusKm: 3 + (i % 3),
      peakDbz: 38 + ((i * 7) % 22),
    }));
  const places = ['Home', 'School', 'Work'].map((name, km) => ({
    name,
    ...offsetByKm(ASTI, km, km / 2),
  }));
  const page = await openMap(await serveStorm({ frames: 3, storms }), { places });
  await waitForPictures(page);
  await setView(page, ASTI, 8);

  const drawn = async (layer, property) =>
    new Set((await drawnIn(page, layer)).map((one) => one[property]));
  await expect.poll(() => drawn('town-names', 'name')).toContain('Asti');
  await expect
    .poll(
      async () =>
        (await drawn('track-labels-flat', 'rank')).size +
        (await drawn('track-labels-steep', 'rank')).size,
    )
    .toSatisfy((count) => count >= 3 && count <= 8);
  const [label, ...others] = await drawn('pin-threats', 'label');
  expect(await textOf(page, 'outlook-panel')).toMatch(new RegExp(`^\\W*${label.split('\n')[0]}`));
  expect(others).toEqual([]);
  const { radarMs } = await onScreen(page);
  const layers = await (await drawnMap(page)).evaluate((map) => map.getLayersOrder());
  const shown = (prefix) => layers.find((id) => id.startsWith(prefix + radarMs[0]));
  expect([...(await drawn(shown('cells-fill-'), 'level'))]).toEqual(
    expect.arrayContaining([1, 2, 3, 4]),
  );
  expect((await drawn(shown('cells-heading-'), 'id')).size).toBeGreaterThan(15);
  expect((await drawn('track-heads', 'id')).size).toBeLessThan(8);
});

it('opens the legend clear of every control, with a map to read, on the smallest phone and in large French', async () => {
  const viewport = { width: 320, height: 568 };
  const page = await openMap(await sharedStorm(), { viewport, places: [HOME], language: 'fr' });
  const [legend, toggle] = [
    page.getByTestId('legend'),
    page.getByRole('button', { name: 'Légende' }),
  ];
  await waitForPictures(page);
  await toggle.click();
  for (const words of ['Très fort', 'Hors radar', /40\s?%/, 'Risque d’orage', 'Cellule prévue'])
    await legend.getByText(words).waitFor();

  for (const zoom of [1, 2]) {
    await page.addStyleTag({ content: `[data-testid=legend] [dir=auto] { zoom: ${zoom} }` });
    const box = await legend.boundingBox();
    expect(box.y).toBeGreaterThan(220);
    expect(box.y + box.height).toBeLessThanOrEqual(
      (await page.getByTestId('play').boundingBox()).y,
    );
    const overflowing = await legend
      .locator('[dir=auto]')
      .evaluateAll(
        (texts) => texts.filter((text) => text.getBoundingClientRect().right > 320).length,
      );
    expect(overflowing).toBe(0);
  }
  await toggle.click();
  await page.getByTestId('outlook-panel').waitFor();
  expect(await legend.textContent()).toBe('Légende');
});

it('hides the radar but not the cells, and opens Add Place on a long press', async () => {
  const page = await openMap(await sharedStorm());
  await waitForPictures(page);
  expect(await textOf(page, 'outlook')).toMatch(/^Strong storm .*(of|over|near) /);
  await toggleLayers(page, 'Radar');
  expect(await onScreen(page)).toMatchObject({ radarMs: [], cells: [expect.anything()] });

  await tap(page, ASTI, { delay: 2000 });
  await page.waitForURL(/\/place\?/);
  const query = new URL(page.url()).searchParams;
  expect([+query.get('lat'), +query.get('lon')]).toEqual([
    expect.closeTo(ASTI.lat, 1),
    expect.closeTo(ASTI.lon, 1),
  ]);
});

describe('without a picture', () => {
  const greyed = async (page) =>
    (await drawnMap(page)).evaluate(
      (map) => map.getPaintProperty('unobserved', 'fill-opacity') > 0,
    );

  it('a failed tile is grey, raises a toast, and is tried again', async () => {
    const page = await openMap(await sharedStorm(), {
      before: (fresh) => fresh.route('**/radar/**', (route) => route.fulfill({ status: 500 })),
    });
    await page.getByText('Some radar pictures did not load').waitFor();
    expect([await greyed(page), await textOf(page, 'time-kind')]).toEqual([true, 'Not loaded']);
    await page.unrouteAll();
    await waitForPictures(page);
    expect([await greyed(page), await textOf(page, 'time-kind')]).toEqual([false, 'Observed']);
  });

  it.each([
    ['no data yet', 'No radar data yet', async () => {}],
    [
      'no server',
      'Cannot reach the server',
      (fresh) => fresh.route('**/frames', (route) => route.abort()),
    ],
  ])('a first run with %s says so, and gives no all-clear', async (_, words, before) => {
    const page = await openMap(await serveStorm({ frames: 0 }), { before });
    await page.getByText(words).waitFor();
    expect([await greyed(page), await textOf(page, 'outlook')]).toEqual([true, 'No recent radar']);
  });

  it('is not how a quiet sky looks', async () => {
    const page = await openMap(await serveStorm({ frames: 2, storms: () => [] }));
    await waitForPictures(page);
    expect([await greyed(page), await textOf(page, 'outlook')]).toEqual([
      false,
      'No storms in the area',
    ]);
  });
});
