import type {
  Alert,
  AlertIntensity,
  DeliveryMode,
  DeviceBody,
  Language,
  RadiusKm,
} from '@storm-alert/domain';
import type { Generated, Kysely, Selectable } from 'kysely';

type Flag = 0 | 1;

interface Devices {
  id: string;
  secretHash: string;
  pushToken: string | null;
  platform: DeviceBody['platform'];
  language: Language;
  deliveryMode: DeliveryMode;
  nightMode: Flag;
  nightStart: string;
  nightEnd: string;
  minIntensity: AlertIntensity;
  currentPosEnabled: Flag;
  currentPosRadiusKm: RadiusKm;
  timeZone: string;
  /** How far the phone's clock is ahead of the wall clock. */
  clockOffsetMs: number;
  /** By the wall clock: when it last changed anything. */
  heardMs: number;
}

/** Saved places and current positions: all that an alert can be for. */
interface Targets {
  serial: Generated<number>;
  /** A place's id, or `current:<device id>`. */
  id: string;
  deviceId: string;
  /** Null for a current position. */
  name: string | null;
  lat: number;
  lon: number;
  radiusKm: RadiusKm;
  alertsOn: Flag;
  /** The device's, copied here so that the check reads one table. */
  minIntensity: AlertIntensity;
  /** When a position was reported, by the server's clock. Null for a place. */
  reportedMs: number | null;
  createdAt: string | null;
  updatedAt: string | null;
}

export type Outcome =
  | 'delivered'
  | 'recorded'
  | 'failed'
  | 'dead_token'
  | 'no_token'
  | 'suppressed'
  | 'withdrawn'
  | 'too_late';

interface Alerts extends Pick<
  Alert,
  | 'id'
  | 'deviceId'
  | 'placeName'
  | 'radiusKm'
  | 'cellId'
  | 'intensity'
  | 'etaMinutes'
  | 'distanceKm'
  | 'delivery'
> {
  serial: Generated<number>;
  targetId: string;
  lat: number;
  lon: number;
  frameMs: number;
  contactMs: number;
  issuedMs: number;
  platform: DeviceBody['platform'];
  /** Null until it has been handed to a sender and the sender has answered. */
  outcome: Outcome | null;
}

export interface Tables {
  runs: { serial: Generated<number>; json: string };
  parts: { key: string; bytes: Uint8Array };
  notes: { name: string; json: string };
  devices: Devices;
  targets: Targets;
  alerts: Alerts;
  /** Each cell that raised an alert, as it was then. */
  alertCells: { frameMs: number; cellId: string; json: string };
}

export type Db = Kysely<Tables>;
export type DeviceRow = Selectable<Devices>;
export type AlertRow = Selectable<Alerts>;
export type TargetRow = Selectable<Targets>;
