import { z } from 'zod';

import { instantSchema, pointSchema } from './weather.ts';

export const LANGUAGES = ['it', 'en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DELIVERY_MODES = ['silent', 'vibrate', 'sound', 'voice'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];

export const RADII_KM = [5, 10, 20] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 10;

export const ALERT_INTENSITIES = [2, 3, 4] as const;
export type AlertIntensity = (typeof ALERT_INTENSITIES)[number];

export const MAX_PLACES = 50;
export const MAX_PLACE_NAME_LENGTH = 40;
export const MIN_SECRET_LENGTH = 32;

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

export const deviceSettingsSchema = z.object({
  language: z.enum(LANGUAGES),
  deliveryMode: z.enum(DELIVERY_MODES),
  nightMode: z.boolean(),
  nightStart: clockTimeSchema,
  nightEnd: clockTimeSchema,
  minIntensity: z.literal(ALERT_INTENSITIES),
  currentPosEnabled: z.boolean(),
  currentPosRadiusKm: z.literal(RADII_KM),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const DEFAULT_SETTINGS: DeviceSettings = {
  language: 'en',
  deliveryMode: 'sound',
  nightMode: false,
  nightStart: '22:00',
  nightEnd: '07:00',
  minIntensity: 3,
  currentPosEnabled: false,
  currentPosRadiusKm: DEFAULT_RADIUS_KM,
};

/** The body of `POST /devices`. The id travels in the Authorization header; here it is optional. */
export const deviceBodySchema = deviceSettingsSchema.extend({
  deviceId: z.uuid().optional(),
  pushToken: z
    .string()
    .regex(/^[!-~]{1,512}$/, 'Expected up to 512 printable characters')
    .nullable(),
  platform: z.enum(['ios', 'android', 'web']),
  timeZone: z.string().min(1).max(64),
  clientTime: instantSchema,
});
export type DeviceBody = z.infer<typeof deviceBodySchema>;

/** The body of `PUT /places/:id`. */
export const placeBodySchema = z.object({
  name: z
    .string()
    .normalize()
    .trim()
    .min(1)
    .max(MAX_PLACE_NAME_LENGTH)
    .regex(/^[^\0]*$/, 'Expected text without a NUL character'),
  ...pointSchema.shape,
  radiusKm: z.literal(RADII_KM),
  alertsOn: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type PlaceBody = z.infer<typeof placeBodySchema>;

export const placeSchema = placeBodySchema.extend({
  id: z.uuid(),
  syncState: z.enum(['synced', 'pending', 'failed']),
});
export type Place = z.infer<typeof placeSchema>;

export const placesReplySchema = z.object({
  places: z.array(placeBodySchema.extend({ id: z.uuid() })),
});
export type PlacesReply = z.infer<typeof placesReplySchema>;

export const testAlertReplySchema = z.object({
  outcome: z.enum(['delivered', 'recorded', 'failed', 'dead_token', 'no_token']),
});
export type TestAlertReply = z.infer<typeof testAlertReplySchema>;

export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiError = z.infer<typeof apiErrorSchema>;
