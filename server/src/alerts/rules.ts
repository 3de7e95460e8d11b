import { clockTime, haversineKm, type Intensity, type Point } from '@storm-alert/domain';

import type { Ancestor } from '../nowcast/ancestry.ts';
import type { PastAlert, Target } from '../store/newAlerts.ts';
import type { DeviceRow } from '../store/tables.ts';

type NightSettings = Pick<
  DeviceRow,
  'nightMode' | 'nightStart' | 'nightEnd' | 'timeZone' | 'clockOffsetMs'
>;

/** By the phone's own clock and zone. The start is included and the end is not. */
export function isNight(
  { nightMode, nightStart, nightEnd, timeZone, clockOffsetMs }: NightSettings,
  wallMs: number,
): boolean {
  if (!nightMode) return false;
  const time = clockTime(wallMs + clockOffsetMs, timeZone);
  return nightStart <= nightEnd
    ? time >= nightStart && time < nightEnd
    : time >= nightStart || time < nightEnd;
}

/** A place that has moved further than this is a new spot, of which nothing has been told. */
const SAME_SPOT_KM = 1;

const isSoon = ({ etaMinutes }: { etaMinutes: number }): boolean => etaMinutes <= 15;
const isLoud = ({ quiet, outcome }: PastAlert): boolean => !quiet && outcome !== 'suppressed';

/** The current position is one target wherever it goes. */
export function isSameSpot(placeName: string | null, then: Point, now: Point): boolean {
  return placeName === null || haversineKm(then, now) <= SAME_SPOT_KM;
}

/** Whether an alert reached its phone, or still may, or there is no phone to try again. */
function counts({ outcome }: PastAlert, reachable: boolean): boolean {
  if (outcome === 'no_token' || outcome === 'dead_token') return !reachable;
  return outcome === 'waiting' || outcome === 'delivered' || outcome === 'recorded';
}

export interface Case {
  target: Pick<Target, 'id' | 'name' | 'lat' | 'lon'>;
  cellId: string;
  ancestors: readonly Ancestor[];
  intensity: Intensity;
  etaMinutes: number;
  frameMs: number;
  night: boolean;
  /** Whether the device has a push token. */
  reachable: boolean;
}

/**
 * What to do about a cell that reaches a target, given the device's alerts of the last hour. A
 * device's cases come strongest first, and each alert joins `past` before the next case.
 */
export function decide(
  now: Case,
  past: readonly PastAlert[],
): 'repeat' | 'suppressed' | 'quiet' | 'news' {
  const { target, cellId, ancestors, intensity, frameMs, night, reachable } = now;
  const isHere = (alert: PastAlert): boolean =>
    alert.targetId === target.id && isSameSpot(target.name, alert, target);
  const isStorm = (alert: PastAlert): boolean =>
    alert.cellId === cellId ||
    ancestors.some((older) => older.cellId === alert.cellId && alert.frameMs < older.untilMs);
  const loud = past.filter((alert) => isLoud(alert) && alert.intensity >= intensity);
  const sounded = loud.filter((alert) => counts(alert, reachable));
  // A quiet alert leans on a sound, and tells nobody if that sound was lost.
  const unheard = loud.length > 0 && sounded.length === 0;

  const sameStorm = past.filter((alert) => isStorm(alert) && isHere(alert));
  const told = (alert: PastAlert): boolean =>
    alert.frameMs === frameMs ||
    (alert.intensity >= intensity && counts(alert, reachable) && !(alert.quiet && unheard));
  if (sameStorm.some(told)) return 'repeat';
  if (night && intensity < 4) {
    const logged = (alert: PastAlert): boolean =>
      alert.outcome === 'suppressed' && alert.intensity === intensity;
    return sameStorm.some(logged) ? 'repeat' : 'suppressed';
  }

  if (sounded.some((alert) => alert.frameMs === frameMs)) return 'quiet';
  // At night only level 4 comes this far, and it always sounds: the last may have woken nobody.
  if (night) return 'news';
  const soundedHere = sounded.filter(isHere);
  if (soundedHere.length === 0) return 'news';
  const sooner = isSoon(now) && !soundedHere.some(isSoon);
  // That leaves a sound for each higher level, and so four in an hour at most.
  const spare =
    past.filter((alert) => isLoud(alert) && counts(alert, reachable) && isHere(alert)).length <
    intensity;
  return sooner && spare ? 'news' : 'quiet';
}
