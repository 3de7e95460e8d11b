import type { Page } from 'playwright-core';

import { pickOnMap } from './map.ts';

export const TURIN = { lat: 45.0705, lon: 7.6868 };
export const MILAN = { lat: 45.4643, lon: 9.1895 };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const rowOf = (page: Page, name: string) =>
  page.getByTestId('place-row').filter({ has: page.getByText(name, { exact: true }) });
export const synced = (page: Page, name: string) =>
  rowOf(page, name).getByText('Synced', { exact: true }).waitFor();

/** From any tab, fills in Add Place by a map pick and presses Save. */
export async function submitPlace(page: Page, name: string, point, radiusKm = 10) {
  await openTab(page, 'Places');
  await button(page, 'Add place').last().click();
  await pickOnMap(page, 'place-map', point);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: `${radiusKm} km` }).click();
  await button(page, 'Save').click();
}

export async function addPlace(page: Page, name: string, point, radiusKm?: number) {
  await submitPlace(page, name, point, radiusKm);
  await synced(page, name);
}

export const storedState = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage['storm-alert.state']));

export const allSent = (page: Page) =>
  page.waitForFunction(() => JSON.parse(localStorage['storm-alert.state']).outbox.length === 0);

/** What the server has logged for the page's device, newest first. */
export async function loggedAlerts(page: Page) {
  const credential = await page.evaluate(() => localStorage['storm-alert.credential']);
  const headers = { authorization: `Bearer ${credential}` };
  return (await (await fetch(new URL('/alerts', page.url()), { headers })).json()).alerts;
}

/** Records the title and first line of each notification that the app raises, and returns their reader. */
export async function watchNotifications(page: Page) {
  const texts: string[] = [];
  await page.exposeFunction('recordNotification', (text) => void texts.push(text));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) {
      window.lastNotification = this;
      recordNotification(title + ' · ' + body.split('\\n')[0]);
    }
  }`);
  return () => [...texts];
}

export const tapNotification = (page: Page) => page.evaluate('lastNotification.onclick()');
