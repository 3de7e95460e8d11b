import type {
  Alert,
  AlertIntensity,
  AlertOutcome,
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
  /** When a position was reported, by the wall clock. Null for a place. */
  reportedMs: number | null;
  createdAt: string | null;
  updatedAt: string | null;
}

/** What is erased with an alert's place or position. */
interface Spot extends Pick<Alert, 'placeName' | 'cellId' | 'etaMinutes' | 'distanceKm'> {
  lat: number;
  lon: number;
  /** The position's, which the alert's copy must not outlive. Null for a place. */
  reportedMs: number | null;
  contactMs: number;
  /** The JSON of the target's outlook when the alert was issued. Null in alerts from before 0.3. */
  said: string | null;
}

type Erasable = { [Column in keyof Spot]: Spot[Column] | null };

interface Alerts
  extends Erasable, Pick<Alert, 'id' | 'deviceId' | 'radiusKm' | 'intensity' | 'delivery'> {
  /** Never used twice, so that a late outcome cannot land on another alert. */
  serial: Generated<number>;
  targetId: string;
  frameMs: number;
  /** By the server's clock, which in a replay is the radar's. */
  issuedMs: number;
  /** By the wall clock. */
  storedMs: number;
  /**
   * The lane that it waits in. Clearing it makes room for the outcome: a row that grew would be
   * moved, which is slow, and SQLite can leave a stale copy of a moved row behind.
   */
  platform: DeviceBody['platform'] | null;
  quiet: Flag;
  outcome: AlertOutcome;
}

export interface Tables {
  runs: { serial: Generated<number>; json: string };
  parts: { key: string; bytes: Uint8Array };
  notes: { name: string; json: string };
  devices: Devices;
  targets: Targets;
  alerts: Alerts;
  /** The storms of each frame in which one reached a target, as they were then. */
  alertCells: { frameMs: number; cellId: string; json: string; storedMs: number };
}

export type Db = Kysely<Tables>;
export type DeviceRow = Selectable<Devices>;
export type AlertRow = Selectable<Alerts>;
export type LocatedAlert = AlertRow & Spot;
export type TargetRow = Selectable<Targets>;
