import type { SavedPlace } from '../stored/schema.ts';

/** What decides a place's alerts and their words. */
const COMPARED = ['name', 'lat', 'lon', 'radiusKm', 'alertsOn'] as const;

/**
 * The ids that must be sent for the server to hold what the phone holds. Those to delete come
 * first, so that the limit on places leaves room for the rest.
 */
export function differingIds(onPhone: SavedPlace[], onServer: SavedPlace[]): string[] {
  const deleted = onServer.filter(({ id }) => !onPhone.some((place) => place.id === id));
  const changed = onPhone.filter((place) => {
    const copy = onServer.find(({ id }) => id === place.id);
    return !copy || COMPARED.some((field) => copy[field] !== place[field]);
  });
  return [...deleted, ...changed].map(({ id }) => id);
}
