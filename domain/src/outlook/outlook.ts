import { chanceAt, type ChanceCurve } from '../chancePlanes.ts';
import { isInCoverage } from '../coverage.ts';
import { OUTDATED_AFTER_MS } from '../freshness.ts';
import { STORM_LEVEL, type Intensity } from '../intensity.ts';
import type { Course } from '../reach.ts';
import { SLOT_MS } from '../time.ts';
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

type Seen = Pick<Outlook, 'state' | 'storm' | 'level' | 'worst' | 'nearestKm'>;

/** The nearest of the storms that is not leaving, or else the nearest. */
function stormToName(sky: Sky, storms: Course[], target: Target): Omit<Seen, 'state'> {
  const nearestFirst = storms
    .map((course) => ({ course, km: gapToCell(course, target).km }))
    .sort((a, b) => a.km - b.km);
  const nearestKm = nearestFirst[0]?.km;
  let leaving;
  for (const { course } of nearestFirst) {
    const named = {
      storm: approachOf(sky, course, target),
      level: course.cell.intensity,
      nearestKm,
    };
    if (named.storm.motion !== 'leaving') return named;
    leaving ??= named;
  }
  return leaving ?? {};
}

/** What the radar shows at and around the place, if anything. */
function seenAt(sky: Sky, target: Target): Seen | undefined {
  const due = sky.courses.filter((course) => contactMsOf(sky, course, target) !== undefined);
  const storms = due.filter(({ cell }) => cell.intensity >= STORM_LEVEL);
  const overhead = sky.stormGround && levelOver(sky.stormGround, target);
  const worst = Math.max(overhead ?? 0, ...storms.map(({ cell }) => cell.intensity)) as Intensity;
  const { storm, level, nearestKm } = stormToName(sky, storms, target);
  if (overhead) return { state: 'overhead', level: overhead, worst, storm, nearestKm };
  // Only the contours tell a storm's edge from its core.
  const edge = sky.stormGround && nearestKm === 0;
  if (storm) return { state: edge ? 'edge' : 'near', level, worst, storm, nearestKm };

  const untracked = sky.courses.filter(
    (course) =>
      course.cell.motionUnknown &&
      course.cell.intensity >= STORM_LEVEL &&
      gapToCell(course, target).km <= target.radiusKm + HOURS_REACH_KM,
  );
  if (untracked.length > 0) return { state: 'untracked', ...stormToName(sky, untracked, target) };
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
  if (outlook.state === 'overhead') {
    if (curve) outlook.easeMs = easeMsOf(sky, curve);
    return outlook;
  }
  if (curve) outlook.fromMs = fromMsOf(sky, curve);
  if (outlook.fromMs !== undefined) return outlook;

  // The chance counts unobserved ground as dry, so a low one holds only where the radar sees.
  const blind = unobservedAirAt(sky, target) ?? undefined;
  const blindSoon = blind !== undefined && blind.fromMs <= observedMs + OUTDATED_AFTER_MS;
  if (!seen && (chance ?? 0) < NOTABLE_CHANCE)
    outlook.state = curve && !blindSoon && isInCoverage(target) ? 'clear' : 'limited';
  if (blindSoon || outlook.state === 'clear') outlook.blind = blind;
  return outlook;
}
