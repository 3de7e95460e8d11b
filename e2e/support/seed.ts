import { randomUUID } from 'node:crypto';

import { freshState } from '../../mobile/core/stored/schema.ts';

/** Makes the page's first load find an install that is past onboarding and has these places. */
export function seedInstall(page, { places = [], language = 'en' } = {}) {
  const stamp = new Date().toISOString();
  const state = {
    ...freshState(language),
    onboarded: true,
    places: places.map((place) => ({
      id: randomUUID(),
      radiusKm: 10,
      alertsOn: true,
      createdAt: stamp,
      updatedAt: stamp,
      ...place,
    })),
  };
  return page.addInitScript(
    `localStorage['storm-alert.state'] ??= ${JSON.stringify(JSON.stringify(state))}`,
  );
}
