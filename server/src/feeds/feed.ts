import type { Credit, FeedMode, StationTemp } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';

export interface SourceStatus {
  name: string;
  lastSuccessAt: string | null;
  /** How old its newest data was when it arrived. */
  delaySeconds: number | null;
  lastError: string | null;
}

/** Where a feed delivers. */
export interface FeedSink {
  /**
   * One cycle, oldest first: the newest observation is published and checked for alerts, and the
   * others are its history. Any that are older than what is already published only fill gaps in the
   * past hour. Resolves once published.
   */
  radar(observations: Observation[]): Promise<void>;
  /** Replaces all readings. */
  stations(stations: StationTemp[]): void;
  /** Replaces all statuses. */
  status(sources: SourceStatus[]): void;
}

export interface Feed {
  mode: FeedMode;
  credits: Credit[];
  /** How long after its own time a frame is normally published. */
  delayMs: number;
  /**
   * Delivers until the signal aborts, then resolves. A bad file or reply is logged and costs only
   * itself. `heldMs` lists the observations that the server has already.
   */
  run(sink: FeedSink, heldMs: readonly number[], signal: AbortSignal): Promise<void>;
}

/** The command line's choice, as plain data that can cross to the ingest thread. */
export type FeedChoice =
  | { mode: 'live' }
  | { mode: 'stand-in' }
  | { mode: 'replay'; folder: string; untilMs?: number; paceSeconds?: number };
