import { STORM_LEVEL, type Intensity } from '../cells/intensity.ts';
import type { Course } from '../cells/reach.ts';
import { isInCoverage } from '../geo/coverage.ts';
import { chanceAt, type ChanceCurve } from '../radar/chancePlanes.ts';
import { OUTDATED_AFTER_MS } from '../time/freshness.ts';
import { HOUR_MS, SLOT_MS } from '../time/time.ts';
import { approachOf, contactMsOf, gapToCell } from './approach.ts';
import type { Target } from './gap.ts';
import type { Outlook } from './schema.ts';
import { levelOver, type Sky } from './sky.ts';
import { HOURS_REACH_KM, unobservedAirAt } from './unobservedAir.ts';

/** From this chance of a storm there is no all-clear. */
export const NOTABLE_CHANCE = 0.03;
/** Below this figure, a time would say more than is known. */
const TIMED_PERCENT = 20;
/** Few storms arrive before this share of the hour's chance has built up. */
const FROM_SHARE = 0.2;

/** In tens, and never 100. 0 is worded "under 10%". */
export function shownPercent(chance: number): number {
  return Math.min(90, 10 * Math.round(10 * chance));
}

const stopMs = ({ observedMs }: Sky, stop: number): number => observedMs + (stop + 1) * SLOT_MS;

function fromMsOf(sky: Sky, { by }: ChanceCurve): number | undefined {
  const chance = by[by.length - 1]!;
  const first = by.findIndex((soFar) => soFar >= FROM_SHARE * chance);
  return shownPercent(chance) >= TIMED_PERCENT ? stopMs(sky, first) : undefined;
}

function easeMsOf(sky: Sky, { at }: ChanceCurve): number {
  return stopMs(sky, at.findLastIndex((chance) => 100 * chance >= TIMED_PERCENT) + 1);
}

export const isStorm = ({ cell }: Course): boolean => cell.intensity >= STORM_LEVEL;

type Seen = Pick<Outlook, 'state' | 'storm' | 'level' | 'worst' | 'nearestKm'>;

/** The nearest storm. Those whose motion is `skip` are named only when there is no other. */
function stormToName(sky: Sky, storms: Course[], target: Target, skip?: 'leaving'): Partial<Seen> {
  const nearestFirst = storms
    .map((course) => ({ course, km: gapToCell(course, target).km }))
    .sort((a, b) => a.km - b.km);
  const nearestKm = nearestFirst[0]?.km;
  let nearest;
  for (const { course } of nearestFirst) {
    const storm = approachOf(sky, course, target);
    const named = { storm, level: course.cell.intensity, nearestKm };
    if (storm.motion !== skip) return named;
    nearest ??= named;
  }
  return nearest ?? {};
}

/** What the radar shows at and around the place, if anything. */
function seenAt(sky: Sky, target: Target): Seen | undefined {
  const due = sky.courses.filter((course) => contactMsOf(sky, course, target) !== undefined);
  const storms = due.filter(isStorm);
  const overhead = sky.stormGround && levelOver(sky.stormGround, target);
  const worst = Math.max(overhead ?? 0, ...storms.map(({ cell }) => cell.intensity)) as Intensity;
  if (overhead)
    return { ...stormToName(sky, storms, target), state: 'overhead', level: overhead, worst };
  const { storm, level, nearestKm } = stormToName(sky, storms, target, 'leaving');
  // Only the contours tell a storm's edge from its core.
  const edge = sky.stormGround && nearestKm === 0;
  if (storm) return { state: edge ? 'edge' : 'near', level, worst, storm, nearestKm };

  const unknown = sky.courses.filter((course) => course.cell.motionUnknown && isStorm(course));
  const untracked = stormToName(sky, unknown, target);
  if (untracked.storm && untracked.storm.km <= target.radiusKm + HOURS_REACH_KM)
    return { ...untracked, state: 'untracked', worst: untracked.level };
  const wet = due.some((shower) => gapToCell(shower, target).km === 0);
  return wet ? { state: 'shower', level: 1 } : undefined;
}

export function outlookOf(sky: Sky, target: Target): Outlook {
  const { observedMs } = sky;
  const seen = seenAt(sky, target);
  const curve = chanceAt(sky.chance, target);
  const chance = curve && Math.round(1e4 * curve.by[curve.by.length - 1]!) / 1e4;
  const outlook: Outlook = {
    state: 'possible',
    observedMs,
    radiusKm: target.radiusKm,
    chance,
    ...seen,
  };
  if (curve && outlook.state === 'overhead') outlook.easeMs = easeMsOf(sky, curve);
  else if (curve) outlook.fromMs = fromMsOf(sky, curve);
  const { fromMs, easeMs = observedMs + HOUR_MS } = outlook;
  if (fromMs || easeMs > observedMs + HOUR_MS) return outlook;

  // The chance counts unobserved ground as dry, so a low figure or an end holds only for air that was seen.
  const blind = unobservedAirAt(sky, target);
  if (blind && blind.fromMs < easeMs) outlook.blind = blind;
  // An all-clear is read until its radar is outdated, and must last that long.
  const blindSoon = blind && blind.fromMs <= observedMs + OUTDATED_AFTER_MS;
  if (!seen && (chance ?? 0) < NOTABLE_CHANCE)
    outlook.state = curve && !blindSoon && isInCoverage(target) ? 'clear' : 'limited';
  return outlook;
}

/** Whether a storm is in the radius, or on a track into it. */
export function isStormDue({ state }: Pick<Outlook, 'state'>): boolean {
  return state === 'overhead' || state === 'edge' || state === 'near';
}
