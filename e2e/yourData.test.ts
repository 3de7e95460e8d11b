import { expect, test } from 'vitest';

import { setVisibility } from './support/map.ts';
import {
  addPlace,
  allSent,
  button,
  loggedAlerts,
  MILAN,
  openTab,
  storedState,
  TURIN,
} from './support/phoneUser.ts';
import { installApp, stormNear } from './support/weather.ts';

/** Calls the server as the page's device, behind the app's back. */
async function asDevice(page) {
  const credential = await page.evaluate(() => localStorage['storm-alert.credential']);
  return (method, path, data) =>
    page.request.fetch(new URL(path, page.url()).href, {
      method,
      data,
      headers: { authorization: `Bearer ${credential}` },
    });
}

test('Delete my data leaves nothing on the server or the phone', async () => {
  const { page, publish } = await installApp();
  await addPlace(page, 'Nonna', TURIN);
  await publish(stormNear(TURIN, 5));
  await expect.poll(() => loggedAlerts(page)).toHaveLength(1);
  await button(page, 'Alert history').click();
  const kept = () =>
    page.evaluate(() => JSON.stringify({ ...localStorage, 'storm-alert.radar': '' }));
  await expect.poll(kept).toContain('placeName');
  await button(page, 'Back').click();
  const call = await asDevice(page);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await button(page, 'Delete all').click();
  await page.getByText('Step 1 of 3').waitFor();
  await expect.poll(kept).not.toMatch(/Nonna|credential|lat/);
  await page.reload();
  await page.getByText('Step 1 of 3').waitFor();
  expect((await call('GET', '/places')).status()).toBe(401);
});

test('on resume, a server that went back in time gets the places and the position again', async () => {
  const geolocation = { latitude: MILAN.lat, longitude: MILAN.lon };
  const { page } = await installApp({ permissions: ['geolocation'], geolocation });
  await addPlace(page, 'Home', TURIN);
  await expect.poll(async () => (await storedState(page)).lastReport).toMatchObject(MILAN);
  const [home] = (await storedState(page)).places;
  const call = await asDevice(page);
  await call('DELETE', `/places/${home.id}`);
  expect((await call('PUT', `/places/${crypto.randomUUID()}`, { ...home, name: 'Old' })).ok()).toBe(
    true,
  );

  const reported = page.waitForResponse('**/position');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  expect((await reported).request().postDataJSON()).toEqual(MILAN);
  await allSent(page);
  expect(await (await call('GET', '/places')).json()).toEqual({ places: [home] });
});

test('Settings opens the server’s privacy page, and tells what became of a test alert', async () => {
  const { page } = await installApp();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await page.getByText('Not sent: a browser gets no push').waitFor();

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await expect
    .poll(async () => (await opened).locator('body').textContent())
    .toContain('Delete my data');
});

test('a second tab that was left open does not undo what the first has saved', async () => {
  const { page, url } = await installApp();
  const other = await page.context().newPage();
  await other.goto(`${url}/places`);
  await other.getByText('No places yet').waitFor();
  await addPlace(page, 'Home', TURIN);

  const compared = other.waitForResponse('**/places');
  await setVisibility(other, 'hidden');
  await setVisibility(other, 'visible');
  await compared;
  await allSent(other);
  expect((await storedState(other)).places).toMatchObject([{ name: 'Home' }]);
  const onServer = await (await asDevice(page))('GET', '/places');
  expect((await onServer.json()).places).toMatchObject([{ name: 'Home' }]);
});
