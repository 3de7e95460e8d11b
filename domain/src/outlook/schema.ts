import { z } from 'zod';

import { INTENSITIES } from '../cells/intensity.ts';
import { COMPASS } from './gap.ts';

/** How one cell stands to one place. */
const approachSchema = z.object({
  cellId: z.string(),
  km: z.number().describe('To its outline; 0 inside'),
  side: z.enum(COMPASS),
  motion: z.enum(['approaching', 'passing', 'still', 'leaving', 'unknown']),
  contactMs: z.number().optional().describe('When its track enters the radius, if it does'),
});
export type Approach = z.infer<typeof approachSchema>;

const unobservedAirSchema = z.object({
  fromMs: z.number().describe('When air that the radar has not seen enters the radius'),
  side: z.enum(COMPASS).nullable().describe('Null when the place itself is not seen'),
});
export type UnobservedAir = z.infer<typeof unobservedAirSchema>;

/** The first that applies to a place is its state. */
const STATES = [
  /** A storm is within 2 km. */
  'overhead',
  /** A storm's outline covers the place, but only with weak echo. */
  'edge',
  /** A storm is in the radius, or on a track into it. */
  'near',
  /** A storm whose motion is not yet known could arrive within the hour. */
  'untracked',
  'shower',
  'possible',
  /** No storm is seen, but the forecast is missing or the radar is blind nearby. */
  'limited',
  'clear',
] as const;

/** All that is said of one place's next hour, in no language. Alerts store it, so old ones must parse. */
export const outlookSchema = z.object({
  state: z.enum(STATES),
  observedMs: z.number(),
  radiusKm: z.number(),
  chance: z.number().nullable().describe('That a storm passes over the place in the hour, 0 to 1'),
  level: z.literal(INTENSITIES).optional().describe('Of what the first line names'),
  worst: z
    .literal(INTENSITIES)
    .optional()
    .describe('Of that storm and any in the radius or due in it'),
  storm: approachSchema.optional().describe('The one that the first line names'),
  nearestKm: z.number().optional().describe('To the nearest storm, which may not be that one'),
  fromMs: z.number().optional().describe('A storm seldom arrives before this'),
  easeMs: z.number().optional().describe('When the storm overhead may ease'),
  blind: unobservedAirSchema.optional(),
});
export type Outlook = z.infer<typeof outlookSchema>;
