import {
  DEFAULT_SETTINGS,
  deviceSettingsSchema,
  placeSchema,
  pointSchema,
  type Language,
} from '@storm-alert/domain';
import { z } from 'zod';

/** The subject of a change to the settings or the push token. Any other subject is a place's id. */
export const DEVICE = 'device';

/** Names what differs from the server. What is sent is the subject as it stands at that moment. */
const changeSchema = z.object({
  subject: z.union([z.literal(DEVICE), z.uuid()]),
  /** Rises with each edit, so that a reply to an older one does not settle it. */
  revision: z.number(),
  failed: z.boolean(),
});
export type Change = z.infer<typeof changeSchema>;

const savedPlaceSchema = placeSchema.omit({ syncState: true });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

const positionReportSchema = pointSchema.extend({ atMs: z.number() });
export type PositionReport = z.infer<typeof positionReportSchema>;

/** A new shape gets a new version, and `parseStoredState` must go on opening every earlier one. */
const storedStateSchema = z.object({
  version: z.literal(1),
  onboarded: z.boolean(),
  settings: deviceSettingsSchema,
  pushToken: z.string().nullable(),
  places: z.array(savedPlaceSchema),
  outbox: z.array(changeSchema),
  /** The last position that the server answered for. */
  lastReport: positionReportSchema.nullable(),
  /** When a report was last tried, answered or not. */
  lastAttemptMs: z.number().nullable(),
});
export type StoredState = z.infer<typeof storedStateSchema>;

/** The server holds no position that can be counted on, so the next fix goes at once. */
export const NO_REPORT = { lastReport: null, lastAttemptMs: null };

export function freshState(language: Language): StoredState {
  return {
    version: 1,
    onboarded: false,
    settings: { ...DEFAULT_SETTINGS, language },
    pushToken: null,
    places: [],
    outbox: [],
    ...NO_REPORT,
  };
}

/** Throws on a text that is damaged or that a later release wrote. */
export function parseStoredState(text: string): StoredState {
  return storedStateSchema.parse(JSON.parse(text));
}
