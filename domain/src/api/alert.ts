import { z } from 'zod';

import { outlookSchema } from '../outlook/schema.ts';
import { ALERT_INTENSITIES, RADII_KM, type DeliveryMode } from './subscription.ts';
import { instantSchema, pointSchema, stormCellSchema } from './weather.ts';

/** What became of an alert. Only `delivered` was handed to Apple or Google. */
export const ALERT_OUTCOMES = [
  'waiting',
  'delivered',
  'recorded',
  'failed',
  'dead_token',
  'no_token',
  'suppressed',
  'withdrawn',
  'too_late',
] as const;
export type AlertOutcome = (typeof ALERT_OUTCOMES)[number];

export const alertSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  target: z.enum(['place', 'current']),
  placeId: z.uuid().nullable(),
  placeName: z.string().nullable().describe('As it was; null for the current position'),
  radiusKm: z.literal(RADII_KM),
  cellId: z.string(),
  intensity: z.literal(ALERT_INTENSITIES),
  etaMinutes: z.number().describe('0 when already inside the radius, else 15, 30, 45 or 60'),
  contactAt: instantSchema.describe('When the outline first touches the radius'),
  distanceKm: z.number(),
  issuedAt: instantSchema,
  state: z.enum(['sent', 'suppressed_night', 'expired']),
  delivery: z.enum(['silent', 'vibrate', 'sound', 'voice']).describe('How its push was announced'),
  outcome: z.enum(ALERT_OUTCOMES).optional().describe('What became of its push'),
  quiet: z.boolean().optional().describe('Its push held no news, and did not interrupt'),
  test: z.boolean().optional().describe('Asked for by the user, and about no storm'),
  erased: z
    .boolean()
    .optional()
    .describe('Its spot is erased. The name, cell, ETA, contact time and distance are then filler'),
  frameTime: instantSchema.optional().describe('The observation that raised it'),
  said: outlookSchema.optional().describe('Its target’s outlook then. Erased with the spot'),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertsReplySchema = z.object({ alerts: z.array(alertSchema) });

/** An alert with the place and the cell as they were when it was issued. */
export const alertDetailSchema = alertSchema.extend({
  place: pointSchema
    .extend({ name: z.string().nullable(), radiusKm: z.literal(RADII_KM) })
    .nullable()
    .describe('Null once the spot has been erased, and for a test'),
  cell: stormCellSchema.nullable().describe('Null when it is not kept, and for a test'),
});
export type AlertDetail = z.infer<typeof alertDetailSchema>;

/** The app creates these Android channels and the server picks one for each alert. */
export const ANDROID_CHANNEL: Readonly<Record<DeliveryMode, string>> = {
  silent: 'storm-silent-v1',
  vibrate: 'storm-vibrate-v1',
  sound: 'storm-sound-v1',
  voice: 'storm-sound-v1',
};

/** For alerts that are not news. It makes no sound and shows no banner. */
export const ANDROID_QUIET_CHANNEL = 'storm-quiet-v1';

/** iOS has no vibration-only push, so that mode names this bundled sound file of silence. */
export const IOS_VIBRATE_SOUND = 'silence.wav';
