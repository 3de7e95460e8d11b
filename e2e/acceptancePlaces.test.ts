import { expect, test } from 'vitest';

import { finishOnboarding, openApp } from './support/app.ts';
import { expectSoundControls, overhangOf, SMALL_PHONE } from './support/layout.ts';
import { onScreen, waitForPictures } from './support/map.ts';
import {
  addPlace,
  allSent,
  button,
  loggedAlerts,
  openTab,
  rowOf,
  storedState,
  submitPlace,
  synced,
  TURIN,
} from './support/phoneUser.ts';
import { installApp, serveWeather, stormNear } from './support/weather.ts';

const ROME = { lat: 41.9028, lon: 12.4964 };

test('acceptance 1: a French phone gets onboarding in French, and then no places', async () => {
  const page = await openApp((await serveWeather()).url, { locale: 'fr-FR', ...SMALL_PHONE });
  await expectSoundControls(page, 'Avant que l’orage arrive');
  expect(await page.getByRole('radio', { name: 'Français' }).isChecked()).toBe(true);

  await finishOnboarding(page);
  await openTab(page, 'Lieux');
  await expectSoundControls(page, 'Aucun lieu pour l’instant – ajoutez-en un');
  expect(await page.getByTestId('place-row').count()).toBe(0);

  // Only a browser lays the screens out, so the longest language and name are checked here too.
  const longName = 'W'.repeat(40);
  await button(page, 'Ajouter un lieu').last().click();
  await button(page, 'Retour').press('Tab');
  await page.keyboard.type('torino');
  await expectSoundControls(page, 'Turin (TO)');
  await page.keyboard.press('Tab');
  expect(await page.locator(':focus').getAttribute('aria-label')).toBe('Effacer la recherche');
  await button(page, 'Turin (TO)').click();
  await page.getByRole('textbox', { name: 'Nom' }).fill(longName);
  await button(page, 'Enregistrer').click();
  await expectSoundControls(page, 'Synchronisé');
  expect(await overhangOf(rowOf(page, longName))).toBeLessThan(0);
  await button(page, `Supprimer ${longName}`).click();
  expect(await overhangOf(page.getByTestId('confirm-surface'))).toBeLessThan(0);
  await button(page, 'Annuler').click();
  await openTab(page, 'Réglages');
  await page.getByRole('switch', { name: 'Mode nuit' }).click();
  await expectSoundControls(page, 'Début');
  await page.getByRole('button', { name: 'À propos des données' }).click();
  await expectSoundControls(page, 'Le radar, pas la foudre');
});

test('acceptance 2: a place picked in Turin shows its radius, alerts on, and synced', async () => {
  const { page } = await installApp();
  const put = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await addPlace(page, 'Home', TURIN, 20);

  const row = rowOf(page, 'Home');
  expect(await row.getByText('20 km', { exact: true }).isVisible()).toBe(true);
  expect(await row.getByRole('switch').isChecked()).toBe(true);
  expect((await put).ok()).toBe(true);
  expect((await put).request().postDataJSON()).toMatchObject({
    name: 'Home',
    radiusKm: 20,
    lat: expect.closeTo(TURIN.lat, 1),
    lon: expect.closeTo(TURIN.lon, 1),
  });
});

test('acceptance 3: a point in Rome is refused', async () => {
  const { page } = await installApp();
  await submitPlace(page, 'Rome', ROME);

  await page.getByText('Outside radar coverage', { exact: true }).waitFor();
  expect(await page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe('Rome');
  expect((await storedState(page)).places).toEqual([]);
});

test('acceptance 10: offline, the kept radar shows and a new place waits to sync', async () => {
  const { page, url, publish } = await installApp();
  await publish(stormNear(TURIN, 60));
  await page.goto(url);
  await waitForPictures(page);
  const online = await onScreen(page);
  await page.waitForFunction(() => Object.values(localStorage).some((v) => v.includes('T14:05')));
  await allSent(page);

  // A phone has the app installed; here its files, and nothing of the API, outlive the network.
  const isAppFile = ({ pathname }) => /^\/($|_expo\/|assets\/|maplibre|favicon)/.test(pathname);
  await page.context().route(isAppFile, async (route) => {
    const file = await fetch(route.request().url());
    const contentType = file.headers.get('content-type');
    await route.fulfill({ contentType, body: Buffer.from(await file.arrayBuffer()) });
  });
  await page.context().setOffline(true);
  await page.goto(url);
  await page.getByText('Offline – showing data from 16:05').waitFor();
  await waitForPictures(page);
  expect(online.cells).not.toEqual([]);
  expect(await onScreen(page)).toEqual(online);

  await submitPlace(page, 'Home', TURIN, 20);
  await rowOf(page, 'Home').getByText('Pending').waitFor();

  await page.context().setOffline(false);
  await synced(page, 'Home');
  await publish(stormNear(TURIN, 15));
  await expect.poll(() => loggedAlerts(page)).toMatchObject([{ placeName: 'Home' }]);
});

test('acceptance 11: with location denied, the toggle is disabled and explained', async () => {
  const denied = await installApp({ permissions: [] });
  await denied.page.getByText('Location access is off, so alerts cannot follow you.').waitFor();
  const toggle = (page) => page.getByRole('switch', { name: 'Current position' });
  expect(await toggle(denied.page).isDisabled()).toBe(true);

  const geolocation = { latitude: TURIN.lat, longitude: TURIN.lon };
  const allowed = await installApp({ permissions: ['geolocation'], geolocation });
  await toggle(allowed.page).click();
  await expect.poll(async () => (await storedState(allowed.page)).lastReport).toMatchObject(TURIN);
});
