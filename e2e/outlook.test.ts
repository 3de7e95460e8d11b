import { expect, it } from 'vitest';

import { dragSlider, drawnMap, screenPointOf, waitForPictures } from './support/map.ts';
import { ASTI, openMap, serveStorm, stormAt, textOf } from './support/mapSession.ts';
import { addPlace, button, MILAN, openTab, rowOf, TURIN } from './support/phoneUser.ts';
import { installApp, stormNear } from './support/weather.ts';

import { offsetByKm } from '@storm-alert/domain';

const HOME = { name: 'Home', ...ASTI, alertsOn: false };
const COMING = /^Strong storm (likely|possible), about 16:3\d$/;
const SMALL = { width: 360, height: 640 };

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

it('gives one storm the same times in the panel, the strip, the sheet and Places, and keeps its past apart', async () => {
  const work = { name: 'Work', ...offsetByKm(stormAt(0), -2, 14), alertsOn: false };
  const page = await openMap(await serveStorm(), { places: [work, HOME], viewport: SMALL });
  await waitForPictures(page, 25);
  await button(page, /Choose place/).click();
  await page.getByRole('menuitem', { name: /Home.*Strong storm/ }).click();
  await headline(page).toMatch(COMING);
  const [said, [way]] = [
    await textOf(page, 'outlook'),
    await page.getByTestId('outlook-line').allTextContents(),
  ];
  const [start] = (await textOf(page, 'strip-times')).split('–');
  expect(way).toMatch(new RegExp(`^Within 10 km in about \\d+ min \\(${start}\\) · \\d0% chance$`));

  await openTab(page, 'Places');
  expect(await rowOf(page, 'Home').textContent()).toContain(`${said}${way}`);
  await rowOf(page, 'Home').getByText(said).click();

  await expectInSight(page, [ASTI, stormAt(0)]);
  const clock = said.slice(-5);
  expect(await arrivals(page)).toEqual([
    expect.stringContaining(`On track to reach Home about ${clock}${way}`),
    expect.stringContaining('Work'),
  ]);
  expect(await textOf(page, 'towns-on-path')).toContain(`Asti${clock}`);
  expect(await textOf(page, 'sighting-present')).toMatch(/Downpour, gusts · 5[012] dBZ · steady/);

  await dragSlider(page, -60);
  await expect
    .poll(() => textOf(page, 'sighting-past'))
    .toMatch(/At 15:00 · \d+ dBZ · had just formedWas /);
  expect(await textOf(page, 'cell-sheet')).toMatch(
    /On the latest radar, 16:00.*Heading east.*On track/,
  );
});

it('keeps Home’s threat in sight after "locate me" in Milan, and after choosing Milan', async () => {
  const page = await openMap(await serveStorm({ frames: 4 }), {
    places: [HOME],
    ...standingAt(MILAN),
  });
  await drawnMap(page);
  await button(page, 'Locate me').click();
  await page.getByTestId('user-dot').waitFor();
  await headline(page).toMatch(COMING);

  await button(page, 'Choose place, now Home').click();
  await page.getByRole('menuitem', { name: 'Current position' }).click();
  await headline(page).toBe('No storm on the way');
  await page.getByTestId('threat-elsewhere').click();
  await headline(page).toMatch(COMING);
});

it('counts the current position as a place on the sheet', async () => {
  const page = await openMap(await serveStorm({ frames: 4 }), standingAt(ASTI));
  await headline(page).toMatch(COMING);
  await page.getByTestId('outlook').click();
  await expect.poll(() => arrivals(page)).toEqual([expect.stringContaining('reach your position')]);
  expect(await textOf(page, 'cell-sheet')).not.toContain('Save a place');
});

it('with no place, says where the strongest storm is, and a tap goes there', async () => {
  const page = await openMap(await serveStorm({ frames: 4 }));
  await headline(page).toMatch(/^Strong storm (over|near|\d+ km [\w-]+ of) [A-Z]/);
  expect(await page.getByTestId('outlook-line').first().textContent()).toMatch(/^Heading east/);
  await page.getByTestId('outlook').click();
  await expectInSight(page, [stormAt(0)]);
});

it('lets no all-clear outlive an alert, and goes from the alert to its storm', async () => {
  const { page, publish } = await installApp();
  await addPlace(page, 'Home', TURIN, 20);
  const status = () => expect.poll(() => rowOf(page, 'Home').textContent());
  await status().toContain('No storm on the way');

  const held = [];
  await page.route('**/frames', (route) => void held.push(route));
  const storm = stormNear(TURIN, 15);
  await publish(storm);
  await status().toContain('Strong storm: alert at 16:05');
  await button(page, 'Open').click();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  for (const route of held) await route.continue().catch(() => {});
  await page.unrouteAll();
  await expect
    .poll(() => page.getByTestId('outlook-card').last().textContent())
    .toMatch(/Strong storm 1[456] km east/);
  await page.getByText('Go indoors or into a car').waitFor();
  await page.getByText('not an official warning').waitFor();

  await button(page, 'See the radar now').click();
  await expectInSight(page, [TURIN, storm]);
});

it('opens an alert 50 minutes later on the outlook of now, and still opens it once its place is deleted', async () => {
  const { page, publish } = await installApp();
  await addPlace(page, 'Home', TURIN, 20);
  await publish(stormNear(TURIN, 15));
  await publish(stormNear(TURIN, 15, 4));
  for (let frame = 0; frame < 9; frame++) await publish();
  await page.reload();

  async function openFirstAlert(name) {
    await openTab(page, 'Places');
    await button(page, 'Alert history').click();
    const spell = page.getByTestId('alert-spell');
    await spell
      .getByRole('button', { name: new RegExp(`${name}.*2 alerts.*Logged, not pushed`, 's') })
      .click();
    await spell.getByRole('button', { name: /^Strong thunderstorm/ }).click();
  }
  await openFirstAlert('Home');
  await page.getByText('Was within 20 km at 16:05').last().waitFor();
  await expect
    .poll(() => page.getByTestId('outlook-card').last().textContent())
    .toContain('No storm on the way');

  await button(page, 'See the radar now').click();
  await openTab(page, 'Places');
  await button(page, 'Delete Home').click();
  await button(page, 'Delete').click();
  await openFirstAlert('A deleted place');
  await page.getByText('has been erased').waitFor();
  await page
    .getByText(/11 Jul, 16:05$/)
    .last()
    .waitFor();
  expect(await page.getByText(/within 20 km|^Overhead$/).count()).toBe(0);
});
