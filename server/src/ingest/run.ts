import type { FeedMode, Polygon } from '@storm-alert/domain';

import type { Ancestry } from '../nowcast/ancestry.ts';

/** A frame's parts, each named by the hash of its bytes. */
export interface FrameRecord {
  timeMs: number;
  /** The PNG of the tile that holds the whole frame. */
  tile: string;
  /** Its field, deflated. */
  field: string;
  /** The JSON of its cells. Only an observed frame has them. */
  cells?: string;
}

/** One observation with its past hour and its forecast. Stored as JSON, so its shape is a format. */
export interface Run {
  mode: FeedMode;
  /** Oldest first. */
  observed: FrameRecord[];
  forecast: FrameRecord[];
  unobserved: Polygon[];
  ancestry: Ancestry;
  /** The JSON of the tracker's state. */
  tracker: string;
}

export interface Publication {
  run: Run;
  parts: Map<string, Uint8Array>;
}

export function latestOf(run: Run): FrameRecord {
  return run.observed.at(-1)!;
}

export function partsOf({ observed, forecast, tracker }: Run): string[] {
  return [
    tracker,
    ...[...observed, ...forecast].flatMap(({ tile, field, cells }) =>
      cells ? [tile, field, cells] : [tile, field],
    ),
  ];
}

export function jsonOf(part: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(part));
}
