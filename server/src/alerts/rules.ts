import { clockTime, haversineKm, MINUTE_MS, type Intensity } from '@storm-alert/domain';

import type { Ancestor } from '../nowcast/ancestry.ts';
import type { ActiveTarget, PastAlert } from '../store/newAlerts.ts';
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

/** A saved place that is moved further than this is a new spot, of which nothing has been told. */
const SAME_SPOT_KM = 1;
const URGENT_WITHIN_MS = 15 * MINUTE_MS;
/** The usual wait after a storm before going back outside. */
const SHELTERING_MS = 30 * MINUTE_MS;
const SOUNDS_AN_HOUR = 4;

/** In the radius or due within 15 minutes, by the time really left when the alert is issued. */
export function isUrgent({
  contactMs,
  issuedMs,
}: Pick<PastAlert, 'contactMs' | 'issuedMs'>): boolean {
  return contactMs !== null && contactMs - issuedMs <= URGENT_WITHIN_MS;
}

/** Whether a target is still where an alert found it. A position may roam within its radius. */
export function isSameSpot(
  { lat, lon }: Pick<PastAlert, 'lat' | 'lon'>,
  target: Pick<ActiveTarget, 'name' | 'lat' | 'lon' | 'radiusKm'>,
): boolean {
  const limitKm = target.name === null ? target.radiusKm : SAME_SPOT_KM;
  return lat !== null && lon !== null && haversineKm({ lat, lon }, target) <= limitKm;
}

/** Whether an alert reached its phone, or still may, or there is no phone to try again. */
function counts({ outcome }: PastAlert, reachable: boolean): boolean {
  if (outcome === 'no_token' || outcome === 'dead_token') return !reachable;
  return outcome === 'waiting' || outcome === 'delivered' || outcome === 'recorded';
}

interface Case {
  target: ActiveTarget;
  cellId: string;
  ancestors: readonly Ancestor[];
  intensity: Intensity;
  contactMs: number;
  issuedMs: number;
  frameMs: number;
  night: boolean;
  /** Whether the device has a push token. */
  reachable: boolean;
}

/** A higher level than has sounded, or an urgent storm while the person may no longer be sheltering. */
function isNews(now: Case, sounded: readonly PastAlert[]): boolean {
  const asStrong = sounded.filter(({ intensity }) => intensity >= now.intensity);
  if (asStrong.length === 0) return true;
  // After many sounds, a weaker storm's call to shelter is enough, unless this one may bring hail.
  const hasRungEnough =
    now.intensity < 4 && new Set(sounded.map(({ frameMs }) => frameMs)).size >= SOUNDS_AN_HOUR;
  const isSheltering = (hasRungEnough ? sounded : asStrong).some(
    (alert) => isUrgent(alert) && now.frameMs - alert.frameMs < SHELTERING_MS,
  );
  return isUrgent(now) && !isSheltering;
}

type Verdict = 'repeat' | 'suppressed' | 'quiet' | 'news';

/** What to do about a cell that reaches a target, given the device's alerts of the last hour. */
export function decide(now: Case, past: readonly PastAlert[]): Verdict {
  const { target, cellId, ancestors, intensity, frameMs, night, reachable } = now;
  const own = past.filter(({ targetId }) => targetId === target.id);
  const here = own.filter((alert) => isSameSpot(alert, target));
  const loud = here.filter(({ quiet, outcome }) => !quiet && outcome !== 'suppressed');
  const sounded = loud.filter((alert) => counts(alert, reachable));
  const isAsStrong = (alert: PastAlert): boolean => alert.intensity >= intensity;
  // An alert is quiet because another sounded. If that push was lost, nobody has been warned.
  const soundWasLost = loud.some(isAsStrong) && !sounded.some(isAsStrong);

  // The spec's "once in 60 minutes" holds for the current position wherever it goes.
  const sameStorm = (target.name === null ? own : here).filter(
    (alert) =>
      alert.cellId === cellId ||
      ancestors.some((older) => older.cellId === alert.cellId && alert.frameMs < older.untilMs),
  );
  const told = (alert: PastAlert): boolean =>
    alert.frameMs === frameMs ||
    (isAsStrong(alert) && counts(alert, reachable) && !(alert.quiet && soundWasLost));
  if (sameStorm.some(told)) return 'repeat';
  if (night && intensity < 4) {
    const logged = (alert: PastAlert): boolean =>
      alert.outcome === 'suppressed' && alert.intensity === intensity;
    return sameStorm.some(logged) ? 'repeat' : 'suppressed';
  }

  // At night only level 4 comes this far, and it always sounds: the last may have woken nobody.
  return night || isNews(now, sounded) ? 'news' : 'quiet';
}
