import {
  DEFAULT_RADIUS_KM,
  haversineKm,
  isInCoverage,
  placeBodySchema,
  pointSchema,
  type Language,
  type Point,
} from '@storm-alert/domain';
import { namesOf, townName, TOWNS, type Town } from '@storm-alert/domain/towns';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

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

const EMPTY_DRAFT: PlaceDraft = {
  name: '',
  point: null,
  radiusKm: DEFAULT_RADIUS_KM,
  alertsOn: true,
  search: '',
  filledName: '',
};

function townNear(name: string, point: Point): Town | undefined {
  return TOWNS.find(
    (town) => namesOf(town).includes(name) && haversineKm(town, point) <= SAME_TOWN_KM,
  );
}

export function draftOf({ name, lat, lon, radiusKm, alertsOn }: SavedPlace): PlaceDraft {
  const point = { lat, lon };
  const filledName = townNear(name, point) ? name : '';
  return { name, point, radiusKm, alertsOn, search: '', filledName };
}

export function newDraft(point: Point | null, language: Language): PlaceDraft {
  return point ? relocated(EMPTY_DRAFT, point, language) : EMPTY_DRAFT;
}

/** The fields that the user has changed. The place's others may change while the form is open. */
export function editsOf(start: PlaceDraft, draft: PlaceDraft): Partial<PlaceDraft> {
  const fields = Object.keys(draft) as (keyof PlaceDraft)[];
  const edited = fields.filter((field) => !shallow(draft[field], start[field]));
  return Object.fromEntries(edited.map((field) => [field, draft[field]]));
}

/** The nearest town's name, unless the spot is on the outskirts of a larger one that it is named for. */
function nameAt(point: Point, name: string, language: Language): string {
  const { town } = nearestTown(point);
  const stays =
    !isInCoverage(point) || (townNear(name, point)?.population ?? -1) >= town.population;
  return stays ? name : townName(town, language);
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
