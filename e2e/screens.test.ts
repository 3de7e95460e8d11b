import { expect, test } from 'vitest';

import { finishOnboarding, openApp } from './support/app.ts';
import { setVisibility } from './support/map.ts';
import {
  addPlace,
  allSent,
  button,
  MILAN,
  openTab,
  storedState,
  TURIN,
} from './support/phoneUser.ts';
import { installApp, serveWeather, stormNear } from './support/weather.ts';

const fixAt = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** The controls in view that have no name, are smaller than a thumb, or stick out sideways. */
function faultyControls(page) {
  return page.evaluate(() => {
    const controls = [
      ...document.querySelectorAll(
        'button, input, [role=button], [role=switch], [role=radio], [role=link]',
      ),
    ].filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'));
    if (controls.length === 0) return ['no controls'];
    return controls.flatMap((control) => {
      const { width, height, right } = control.getBoundingClientRect();
      const name = control.getAttribute('aria-label') ?? control.textContent;
      const sound = /\p{L}/u.test(name) && Math.min(width, height) >= 43.5 && right <= innerWidth;
      return sound ? [] : [`${name}: ${width} × ${height}`];
    });
  });
}

test('on a small phone in French, every control has a name and a 44-point target', async () => {
  const { url, publish } = await serveWeather();
  const page = await openApp(url, { locale: 'fr-FR', viewport: { width: 360, height: 640 } });
  async function check(text) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    expect(await faultyControls(page), text).toEqual([]);
  }

  await check('Étape 1 sur 3');
  await finishOnboarding(page);
  await openTab(page, 'Lieux');
  await button(page, 'Ajouter un lieu').last().click();
  await page.getByRole('textbox', { name: 'Rechercher une commune' }).fill('torino');
  await check('Turin (TO)');
  await button(page, 'Turin (TO)').click();
  await button(page, 'Enregistrer').click();
  await check('Synchronisé');

  await publish(stormNear(TURIN, 5));
  await button(page, 'Ouvrir').click();
  await page.getByTestId('toast').waitFor({ state: 'detached' });
  await check('Déjà à moins de 10 km');
  await button(page, 'Retour').click();
  await button(page, 'Historique des alertes').click();
  await check('Consignée, non envoyée');
  await button(page, 'Retour').click();
  await openTab(page, 'Réglages');
  await page.getByRole('switch', { name: 'Mode nuit' }).click();
  await check('Début');
  await page.getByRole('button', { name: 'À propos des données' }).click();
  await check('Le radar, pas la foudre');
});

test('a page on plain HTTP, which lacks crypto.randomUUID, can add a place', async () => {
  const { page } = await installApp({
    before: (phone) => phone.addInitScript('delete Crypto.prototype.randomUUID'),
  });
  await addPlace(page, 'Home', TURIN);
  expect((await storedState(page)).outbox).toEqual([]);
});

test('typed text is not lost without a question', async () => {
  const { page } = await installApp();
  await openTab(page, 'Places');
  await button(page, 'Add place').last().click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Allotment');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  expect(await name.inputValue()).toBe('Allotment');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await name.waitFor({ state: 'detached' });
});

test('alerts follow the current position, also after a resume, until it is turned off', async () => {
  const { page, publish, notifications } = await installApp({
    permissions: ['geolocation'],
    geolocation: fixAt(MILAN),
  });
  const reported = async () => (await storedState(page)).lastReport;
  await expect.poll(reported).toMatchObject(MILAN);

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await page.context().setGeolocation(fixAt(TURIN));
  await setVisibility(page, 'visible');
  await expect.poll(reported).toMatchObject(TURIN);
  await publish(stormNear(TURIN, 5));
  await expect.poll(notifications).toEqual(['Strong thunderstorm · Your position']);

  await addPlace(page, 'Work', MILAN);
  await page.getByRole('switch', { name: 'Current position' }).click();
  await allSent(page);
  await publish(stormNear(TURIN, 5, 4), stormNear(MILAN, 5));
  await expect.poll(() => notifications().slice(1)).toEqual(['Strong thunderstorm · Work']);
});

test('a server that has lost its data gets the places back and alerts for them', async () => {
  const { page, notifications } = await installApp();
  await addPlace(page, 'Home', TURIN);

  const fresh = await serveWeather();
  let restored = false;
  await page.route(/\/(devices|alerts|places(\/.+)?)$/, async (route) => {
    const response = await route.fetch({
      url: fresh.url + new URL(route.request().url()).pathname,
    });
    restored ||= route.request().method() === 'PUT' && response.ok();
    await route.fulfill({ response });
  });
  await expect.poll(() => restored).toBe(true);
  await fresh.publish(stormNear(TURIN, 5));
  await expect.poll(notifications).toEqual(['Strong thunderstorm · Home']);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
