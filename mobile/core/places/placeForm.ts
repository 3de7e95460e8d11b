import {
  DEFAULT_RADIUS_KM,
  haversineKm,
  isInCoverage,
  placeBodySchema,
  pointSchema,
  type Language,
  type Point,
} from '@storm-alert/domain';
import { townName, TOWNS, type Town } from '@storm-alert/domain/towns';
import { z } from 'zod';

import type { SavedPlace } from '../stored/schema.ts';
import { nearestTown } from './nearestTown.ts';

/** A spot this close to a town's centre may go on bearing its name. */
const SAME_TOWN_KM = 8;

/** Marks that come unseen with pasted text. The joiner stays, since emoji are built with it. */
const INVISIBLE = /(?!\u200D)[\p{Cc}\p{Cf}]/gu;

/** One line, with nothing in it that cannot be seen. */
function tidy(name: string): string {
  const line = name
    .replace(/[^\S\uFEFF]/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/ +/g, ' ');
  return /[\p{L}\p{N}\p{P}\p{S}]/u.test(line) ? line : '';
}

/** The server's own rules. The point's messages are keys of `form.pointError`. */
export const placeFormSchema = placeBodySchema.pick({ radiusKm: true, alertsOn: true }).extend({
  name: z.string().transform(tidy).pipe(placeBodySchema.shape.name),
  point: pointSchema
    .nullable()
    .refine((point) => point !== null, 'missing')
    .refine((point) => point === null || isInCoverage(point), 'outside'),
  /** A town that was typed and not chosen would be saved as the old spot. */
  search: z.string().trim().max(0),
  /** The name follows the spot for as long as it is this one. */
  filledName: z.string(),
});

export type PlaceDraft = z.input<typeof placeFormSchema>;
export type PointError = 'missing' | 'outside';

function isTownNear(name: string, point: Point): boolean {
  return TOWNS.some(
    (town) =>
      (town.name === name || Object.values(town.names ?? {}).includes(name)) &&
      haversineKm(town, point) <= SAME_TOWN_KM,
  );
}

export function newDraft(point: Point | null): PlaceDraft {
  return {
    name: '',
    point,
    radiusKm: DEFAULT_RADIUS_KM,
    alertsOn: true,
    search: '',
    filledName: '',
  };
}

export function draftOf({ name, lat, lon, radiusKm, alertsOn }: SavedPlace): PlaceDraft {
  const point = { lat, lon };
  return {
    ...newDraft(point),
    name,
    radiusKm,
    alertsOn,
    filledName: isTownNear(name, point) ? name : '',
  };
}

function nameAt(point: Point, name: string, language: Language): string {
  if (name === '' || !isInCoverage(point) || isTownNear(name, point)) return name;
  return townName(nearestTown(point).town, language);
}

/** Moves the draft to a town or a tapped spot. A name that the user typed stays theirs. */
export function relocated(draft: PlaceDraft, to: Town | Point, language: Language): PlaceDraft {
  const moved = { ...draft, point: { lat: to.lat, lon: to.lon }, search: '' };
  const typed = draft.name.trim();
  if (typed !== '' && typed !== draft.filledName) return moved;
  const name = 'province' in to ? townName(to, language) : nameAt(to, typed, language);
  return { ...moved, name, filledName: name };
}

/** The point in a route's parameters, if they hold one. */
export function pointFromParams(lat?: string, lon?: string): PlaceDraft['point'] {
  if (!lat || !lon) return null;
  return pointSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data ?? null;
}
