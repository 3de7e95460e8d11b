import { expect, test } from 'vitest';

import { expectSoundControls, SMALL_PHONE } from './support/layout.ts';
import { drawnMap } from './support/map.ts';
import {
  allSent,
  button,
  loggedAlerts,
  MILAN,
  openTab,
  rowOf,
  tapNotification,
  TURIN,
} from './support/phoneUser.ts';
import { installApp, stormNear } from './support/weather.ts';

// A check that no alert comes ends with one that must, which shows that the first had its chance.

const HOME = { name: 'Home', ...TURIN, radiusKm: 20 };
const WORK = { name: 'Work', ...MILAN, radiusKm: 20 };

const STRONG_AT_HOME = expect.stringMatching(/^Home · Strong storm/);
const VERY_STRONG_AT_HOME = expect.stringMatching(/^Home · Very strong storm/);
const STRONG_AT_WORK = expect.stringMatching(/^Work · Strong storm/);

test('acceptance 4: a strong cell 15 km from Home alerts with an ETA of 0', async () => {
  const { page, publish, notifications } = await installApp({ places: [HOME], ...SMALL_PHONE });
  await publish(stormNear(TURIN, 15));

  await expect.poll(notifications).toEqual([STRONG_AT_HOME]);
  await tapNotification(page);
  const [alert] = await loggedAlerts(page);
  expect(alert).toMatchObject({ etaMinutes: 0, intensity: 3, state: 'sent' });
  expect(Math.abs(alert.distanceKm - 15)).toBeLessThan(2);
  await expectSoundControls(page, /within 20 km/i);
  await drawnMap(page, 'alert-map');
});

test('acceptance 5: the same cell does not alert a radius of 10 km', async () => {
  const { page, publish, notifications } = await installApp({ places: [HOME, WORK] });
  await button(page, 'Edit Home').click();
  await page.getByRole('radio', { name: '10 km' }).click();
  await button(page, 'Save').click();
  await rowOf(page, 'Home').getByText('10 km', { exact: true }).waitFor();
  await allSent(page);

  await publish(stormNear(TURIN, 15));
  await publish(stormNear(TURIN, 15), stormNear(MILAN, 15));
  await expect.poll(notifications).toEqual([STRONG_AT_WORK]);
  expect(await loggedAlerts(page)).toHaveLength(1);
});

test('acceptance 6: a cell alerts once, and again when it grows', async () => {
  const { page, publish, notifications } = await installApp({ places: [HOME] });
  await publish(stormNear(TURIN, 15));
  await expect.poll(notifications).toEqual([STRONG_AT_HOME]);

  await publish(stormNear(TURIN, 15));
  await publish(stormNear(TURIN, 15, 4));
  await expect.poll(notifications).toEqual([STRONG_AT_HOME, VERY_STRONG_AT_HOME]);
  expect(await loggedAlerts(page)).toMatchObject([{ intensity: 4 }, { intensity: 3 }]);
});

test('acceptance 7: at 23:30 night mode holds back a strong cell, not a very strong one', async () => {
  const { page, publish, notifications } = await installApp({
    places: [HOME],
    ...SMALL_PHONE,
    before: (phone) => phone.clock.setSystemTime(new Date('2026-07-11T23:30:00+02:00')),
  });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Night mode' }).click();
  expect(await page.getByLabel('Starts at').inputValue()).toBe('22:00');
  expect(await page.getByLabel('Ends at').inputValue()).toBe('07:00');
  await allSent(page);

  await publish(stormNear(TURIN, 15));
  await expect.poll(() => loggedAlerts(page)).toMatchObject([{ state: 'suppressed_night' }]);
  await openTab(page, 'Places');
  await button(page, 'Alert history').click();
  await expectSoundControls(page, 'Suppressed by night mode');

  await publish(stormNear(TURIN, 15, 4));
  await expect.poll(notifications).toEqual([VERY_STRONG_AT_HOME]);
  expect((await loggedAlerts(page))[0]).toMatchObject({ state: 'sent', delivery: 'sound' });
});

test('acceptance 12: a deleted place is gone and alerts no more', async () => {
  const { page, publish, notifications } = await installApp({ places: [HOME, WORK] });
  await button(page, 'Delete Home').click();
  await button(page, 'Delete').click();
  await rowOf(page, 'Home').waitFor({ state: 'detached' });
  await allSent(page);

  await publish(stormNear(TURIN, 15), stormNear(MILAN, 15));
  await expect.poll(notifications).toEqual([STRONG_AT_WORK]);
  expect(await loggedAlerts(page)).toHaveLength(1);
});
