import { expect, it } from 'vitest';

import { dragSlider, drawnMap, pickOnMap, screenPointOf, waitForPictures } from './support/map.ts';
import {
  ASTI,
  openMap,
  serveStorm,
  sharedStorm,
  SMALL,
  stormAt,
  textOf,
} from './support/mapSession.ts';
import { button, MILAN, openTab, rowOf } from './support/phoneUser.ts';

import { LANGUAGES, offsetByKm, PHRASES } from '@storm-alert/domain';

const HOME = { name: 'Home', ...ASTI, alertsOn: false };
const { en } = PHRASES;
const COMING = en.motion.approaching;

const standingAt = ({ lat, lon }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lon },
});
const headline = (page) => expect.poll(() => textOf(page, 'outlook'));
const arrivals = (page) => page.getByTestId('arrival').allTextContents();

async function expectInSight(page, points) {
  const sheet = page.getByTestId('cell-sheet');
  await sheet.waitFor();
  await expect
    .poll(async () => {
      const spots = await Promise.all(points.map((point) => screenPointOf(page, point)));
      const { y: top } = await sheet.boundingBox();
      return spots.every(({ x, y }) => x > 0 && x < page.viewportSize().width && y > 0 && y < top);
    })
    .toBe(true);
  expect(await (await drawnMap(page)).evaluate((map) => map.getZoom())).toBeGreaterThan(6.5);
}

it('gives one storm the same words in the panel and Places, and the same ETA on its sheet, and keeps its past apart', async () => {
  const work = { name: 'Work', ...offsetByKm(stormAt(0), -2, 14), alertsOn: false };
  const page = await openMap(await sharedStorm(), { places: [work, HOME], ...SMALL });
  await waitForPictures(page);
  await button(page, /Choose place/).click();
  await page.getByRole('menuitem', { name: /Home.*Strong storm/ }).click();
  await headline(page).toMatch(COMING);
  const lines = await page.getByTestId(/^outlook(-line)?$/).allTextContents();
  expect(lines).toHaveLength(3);
  expect(await page.getByTestId('strip-chance').count()).toBeGreaterThan(3);

  await openTab(page, 'Places');
  const card = rowOf(page, 'Home').getByTestId('outlook-card');
  const eta = await card.getByTestId('outlook-line').nth(2).textContent();
  expect(await card.textContent()).toContain([...lines, eta].join(''));
  await card.click();

  await expectInSight(page, [ASTI, stormAt(0)]);
  expect(await arrivals(page)).toEqual([
    expect.stringContaining('Work'),
    expect.stringContaining(`Home, ${COMING}${eta}`),
  ]);
  expect(await textOf(page, 'sighting-present')).toMatch(/Downpour, gusts · 5[012] dBZ · steady/);

  await dragSlider(page, -60);
  await expect
    .poll(() => textOf(page, 'sighting-past'))
    .toMatch(/At 15:00 · \d+ dBZ · just formed/);
  expect(await textOf(page, 'cell-sheet')).toMatch(/On the latest radar, 16:00.*Heading east/);
});

it('keeps Home’s threat in sight after "locate me" in Milan, and after choosing Milan', async () => {
  const page = await openMap(await sharedStorm(), {
    places: [HOME],
    ...standingAt(MILAN),
  });
  await drawnMap(page);
  await button(page, 'Locate me').click();
  await page.getByTestId('user-dot').waitFor();
  await headline(page).toMatch(COMING);

  await button(page, 'Choose place, now Home').click();
  await page.getByRole('menuitem', { name: 'Current position' }).click();
  await headline(page).toBe(en.seen.clear);
  await page.getByTestId('threat-elsewhere').click();
  await headline(page).toMatch(COMING);
});

it('with no place tells of the strongest storm, then of a tapped spot, which is kept only on Save', async () => {
  const page = await openMap(await sharedStorm());
  await headline(page).toContain(en.name[3]);
  const sent = [];
  page.on('request', (request) => request.url().includes('/places') && sent.push(request));

  await pickOnMap(page, 'map', ASTI);
  await headline(page).toContain(COMING);
  expect(await textOf(page, 'outlook-panel')).toContain('Asti');
  await button(page, 'What to do').click();
  expect(await textOf(page, 'what-to-do')).toContain(en.beReady);
  expect(sent).toEqual([]);
  expect(await page.evaluate(() => localStorage['storm-alert.state'])).not.toContain('Asti');

  await button(page, 'Save this spot as a place').click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(() => sent.map((request) => request.postDataJSON()?.name)).toContain('Asti');
});

it('cuts off no line at 360 × 640 in any language, and leaves the map 56% under a threat', async () => {
  const storms = (minutes) => [{ ...stormAt(minutes), radiusKm: 6, peakDbz: 60 }];
  const server = await serveStorm({ frames: 3, storms });
  const places = [
    { ...HOME, ...offsetByKm(ASTI, -12, -12), name: 'Casa dei nonni in collina, sopra il lago' },
  ];
  for (const language of LANGUAGES) {
    const page = await openMap(server, { places, language, ...SMALL });
    await headline(page).toContain(PHRASES[language].name[4]);
    const cut = await page
      .getByTestId(/^outlook(-line)?$/)
      .evaluateAll((lines) =>
        lines.map(
          (line) =>
            line.scrollWidth > line.clientWidth || line.getBoundingClientRect().right > innerWidth,
        ),
      );
    expect(cut).toEqual([false, false, false]);
    const { y } = await page.getByTestId('outlook-panel').boundingBox();
    expect(y / SMALL.viewport.height).toBeGreaterThanOrEqual(0.56);
    await page.close();
  }
});
