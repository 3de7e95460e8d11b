import type { StationTemp } from '@storm-alert/domain';

import type { Clock } from '../clock.ts';
import type { Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';
import type { Settings } from '../settings.ts';

export interface SourceStatus {
  name: string;
  lastSuccessAt: string | null;
  /** How old its newest data was when it arrived. */
  delaySeconds: number | null;
  lastError: string | null;
  /** The time of a frame that it offers, and that is refused for being in the future. */
  futureFrame?: string;
}

/** Where a feed delivers. */
export interface FeedSink {
  /**
   * One cycle, oldest first: the newest observation is published and checked for alerts, and the
   * others are its history. Any that is not newer than what is published is ignored.
   * Resolves once published.
   */
  radar(observations: Observation[]): Promise<void>;
  /** Replaces all readings. */
  stations(stations: StationTemp[]): void;
  /** Replaces all statuses. The first call also says that the start-up is over. */
  status(sources: SourceStatus[]): void;
}

/**
 * Delivers until the signal aborts, then resolves. A bad file or reply is logged and costs only
 * itself. `publishedMs` is the time of the newest frame that the server has, or −Infinity.
 */
export type Feed = (sink: FeedSink, publishedMs: number, signal: AbortSignal) => Promise<void>;

export interface FeedContext {
  settings: Settings;
  log: Log;
  clock: Clock;
}

/** The command line's choice, as plain data that can cross to the ingest thread. */
export type FeedChoice =
  | { mode: 'live' }
  | { mode: 'stand-in' }
  | { mode: 'replay'; folder: string; untilMs?: number; paceSeconds?: number };
