import type { Credit, FeedMode, Freshness, Course } from '@storm-alert/domain';
import { useShallow } from 'zustand/react/shallow';

import { coursesOf } from '../../core/radar/cells.ts';
import { ready } from '../../core/radar/run.ts';
import { freshnessIn, type Timeline } from '../../core/timeline/timeline.ts';
import { useTimeline } from './timelineStore.ts';

export interface Radar {
  /** Null when there is no radar at all. */
  freshness: Freshness | null;
  latestMs: number | null;
  /** The latest cells; null when they are missing or outdated. */
  courses: Course[] | null;
  credits: Credit[];
  mode: FeedMode | null;
}

const NO_CREDITS: Credit[] = [];

function radarIn(timeline: Timeline): Radar {
  const { run } = timeline;
  const freshness = freshnessIn(timeline);
  const cells = run && freshness !== 'outdated' ? ready(run.latest.cells) : null;
  return {
    freshness,
    latestMs: run?.latest.timeMs ?? null,
    courses: cells && coursesOf(cells),
    credits: run?.listing.credits ?? NO_CREDITS,
    mode: run?.listing.mode ?? null,
  };
}

export function useRadar(): Radar {
  return useTimeline(useShallow(radarIn));
}
