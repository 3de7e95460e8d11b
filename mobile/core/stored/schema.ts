import {
  DEFAULT_SETTINGS,
  deviceSettingsSchema,
  placeSchema,
  pointSchema,
  type Language,
} from '@storm-alert/domain';
import { z } from 'zod';

/** The subject of a change to the settings. */
export const DEVICE = 'device';
/** The subject of a registration that carries no edit, only the phone's token, clock and zone. */
export const CHECK_IN = 'check-in';

/** Names what differs from the server. What is sent is the subject as it stands at that moment. */
const changeSchema = z.object({
  /** One of the two above, or a place's id. */
  subject: z.union([z.enum([DEVICE, CHECK_IN]), z.uuid()]),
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
  version: z.literal(2),
  onboarded: z.boolean(),
  settings: deviceSettingsSchema,
  pushToken: z.string().nullable(),
  places: z.array(savedPlaceSchema),
  outbox: z.array(changeSchema),
  /** The last position that the server answered for. Without one, the next fix goes at once. */
  lastReport: positionReportSchema.nullable(),
  /** The user has deleted their data, and the server has yet to confirm it. */
  erasing: z.boolean(),
});
export type StoredState = z.infer<typeof storedStateSchema>;

export function freshState(language: Language): StoredState {
  return {
    version: 2,
    onboarded: false,
    settings: { ...DEFAULT_SETTINGS, language },
    pushToken: null,
    places: [],
    outbox: [],
    lastReport: null,
    erasing: false,
  };
}

/** Throws on a text that is damaged or that a later release wrote. */
export function parseStoredState(text: string): StoredState {
  const stored = JSON.parse(text);
  const current = stored.version === 1 ? { ...stored, version: 2, erasing: false } : stored;
  return storedStateSchema.parse(current);
}
