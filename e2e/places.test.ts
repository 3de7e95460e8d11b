import { expect, test } from 'vitest';

import { openApp } from './support/app.ts';
import { openMap } from './support/mapSession.ts';
import {
  addPlace,
  allSent,
  button,
  openTab,
  rowOf,
  storedState,
  synced,
  TURIN,
} from './support/phoneUser.ts';
import { installApp, serveWeather, stormNear } from './support/weather.ts';

const ASTI = { name: 'Asti', lat: 44.9009, lon: 8.2068 };
const AT_TURIN = {
  permissions: ['geolocation'],
  geolocation: { latitude: TURIN.lat, longitude: TURIN.lon },
};

const search = (page) => page.getByRole('textbox', { name: 'Search for a town' });
const nameField = (page) => page.getByRole('textbox', { name: 'Name' });
const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });

async function openPlaces(places, options) {
  const server = await serveWeather();
  const page = await openMap(server, { places, ...options });
  await openTab(page, 'Places');
  await page.getByText('Saved places').waitFor();
  await allSent(page);
  return { page, ...server };
}

test('after one failed report, the position is known without waiting for the throttle', async () => {
  const statuses = [];
  const { page } = await installApp({
    ...AT_TURIN,
    async before(phone) {
      phone.on(
        'response',
        (reply) => reply.url().endsWith('/position') && statuses.push(reply.status()),
      );
      await phone.route('**/position', (route) => route.fulfill({ status: 503 }), { times: 1 });
    },
  });
  await openTab(page, 'Places');
  await expect.poll(() => statuses).toEqual([503, 204]);
  await page.getByText('Position unknown').waitFor({ state: 'detached' });
});

test('while the server fails, every kind of change is marked as pending', async () => {
  const { page } = await installApp(AT_TURIN);
  await addPlace(page, 'Home', TURIN);
  const changes = [
    async () => {
      await page.getByRole('switch', { name: 'Current position' }).click();
      await page.getByTestId('current-position').getByText('Pending').waitFor();
    },
    async () => {
      await button(page, 'Delete Home').click();
      await button(page, 'Delete').click();
    },
    async () => {
      await openTab(page, 'Settings');
      await page.getByRole('radio', { name: 'Vibration' }).click();
    },
  ];
  for (const change of changes) {
    await expect.poll(() => page.getByTestId('unsent').count()).toBe(0);
    await page.route(/\/(devices|places\/.+)$/, (route) => route.fulfill({ status: 503 }));
    await change();
    expect(await shown(page, 'unsent').last().textContent()).toContain('Pending');
    await page.getByText('Waiting for the server').last().waitFor();
    await page.unrouteAll();
    await allSent(page);
  }
});

test('a name that the search filled in follows the town, and a row says where it is', async () => {
  const { page } = await openPlaces([{ name: 'Home', lat: 44.9279, lon: 8.2068 }]);
  await button(page, 'Add place').click();
  await search(page).fill('asti');
  await button(page, 'Asti (AT)').click();
  await button(page, 'Save').click();
  await synced(page, 'Asti');

  await button(page, 'Edit Asti').click();
  await search(page).fill('nice');
  await search(page).press('Enter');
  await button(page, 'Save').click();
  await synced(page, 'Nice');
  expect(await rowOf(page, 'Nice').textContent()).toContain('Nice (06)');
  expect(await rowOf(page, 'Home').textContent()).toContain('3 km from Asti (AT)');
});

test('no town is chosen by guess, and the coverage is named', async () => {
  const { page } = await openPlaces([ASTI]);
  await button(page, 'Edit Asti').click();
  const refusal = page.getByText('Choose a town from the list');
  await search(page).fill('Nice');
  await button(page, 'Save').click();
  await refusal.waitFor();

  await search(page).fill('Rome');
  await refusal.waitFor({ state: 'detached' });
  await search(page).press('Enter');
  await refusal.waitFor();
  await page.getByText('Radar coverage: Piedmont and Liguria').waitFor();
  expect(await button(page, 'Romentino (NO)').isVisible()).toBe(true);
  expect(await nameField(page).inputValue()).toBe('Asti');
  expect((await storedState(page)).places).toMatchObject([ASTI]);
});

test('a double tap on Continue makes one step, and there is a way back', async () => {
  const page = await openApp((await serveWeather()).url);
  await button(page, 'Continue').dblclick();
  await page.getByText('Get warned in time').waitFor();
  await button(page, 'Back').click();
  expect(await page.getByRole('radio', { name: 'English' }).isChecked()).toBe(true);
});

test('a name of 40 letters without a space fits a small phone', async () => {
  const name = 'W'.repeat(40);
  const { page } = await openPlaces([{ ...ASTI, name }], { viewport: { width: 360, height: 640 } });
  const overhang = (locator) =>
    locator.evaluate(
      (box) =>
        Math.max(
          ...[box, ...box.querySelectorAll('*')].map(
            (part) => part.getBoundingClientRect().left + part.scrollWidth,
          ),
        ) - innerWidth,
    );
  expect(await overhang(rowOf(page, name))).toBeLessThan(0);
  await button(page, `Delete ${name}`).click();
  expect(await overhang(page.getByTestId('confirm-surface'))).toBeLessThan(0);
});

test.each([
  ['its Back button', (page) => button(page, 'Back').click()],
  ['the browser’s', (page) => page.goBack()],
  [
    'way of the Map',
    async (page) => {
      await button(page, 'See the radar now').click();
      await openTab(page, 'Places');
      await button(page, 'Go back to it').click();
    },
  ],
])('a form waits under an alert that is left by %s', async (_, leave) => {
  const { page, publish } = await openPlaces([{ name: 'Home', ...TURIN }]);
  await button(page, 'Add place').click();
  await nameField(page).fill('Allotment');
  await publish(stormNear(TURIN, 5));
  await button(page, 'Open').click();
  await page.waitForURL(/\/alert\//);
  await leave(page);
  await page.waitForURL(/\/place$/);
  await expect.poll(() => nameField(page).inputValue()).toBe('Allotment');
  expect(await page.getByText('Discard your changes?').count()).toBe(0);

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.waitForURL(/\/places$/);
  expect(await page.getByText('is not saved yet').count()).toBe(0);
});

test('the search is one tab stop, and its clear button the next', async () => {
  const { page } = await openPlaces([]);
  await button(page, 'Add place').last().click();
  await search(page).fill('asti');
  await button(page, 'Back').focus();
  const stops = [];
  for (let count = 0; count < 2; count++) {
    await page.keyboard.press('Tab');
    stops.push(await page.locator(':focus').getAttribute('aria-label'));
  }
  expect(stops).toEqual(['Search for a town', 'Clear the search']);
});
