import type { Credit, FeedMode, Freshness } from '@storm-alert/domain';
import { useShallow } from 'zustand/react/shallow';

import { freshnessIn, type Timeline } from '../../core/timeline/timeline.ts';
import { useTimeline } from './timelineStore.ts';

export interface Radar {
  /** Null when there is no radar at all. */
  freshness: Freshness | null;
  latestMs: number | null;
  credits: Credit[];
  mode: FeedMode | null;
}

const NO_CREDITS: Credit[] = [];

function radarIn(timeline: Timeline): Radar {
  const { run } = timeline;
  return {
    freshness: freshnessIn(timeline),
    latestMs: run?.latest.timeMs ?? null,
    credits: run?.listing.credits ?? NO_CREDITS,
    mode: run?.listing.mode ?? null,
  };
}

export function useRadar(): Radar {
  return useTimeline(useShallow(radarIn));
}
