import { randomUUID } from 'node:crypto';

import { enqueue } from '../../mobile/core/stored/outbox.ts';
import { DEVICE, freshState } from '../../mobile/core/stored/schema.ts';

/** Makes the page's first load find an install that is past onboarding and has these places. */
export function seedInstall(page, { places = [], language = 'en' } = {}) {
  const stamp = new Date().toISOString();
  const state = {
    ...freshState(language),
    onboarded: true,
    // As onboarding leaves it: the app asks for nothing of its own until it has registered.
    outbox: enqueue([], DEVICE),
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
