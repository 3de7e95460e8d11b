import { clockTime, type DeliveryMode, type Intensity } from '@storm-alert/domain';

import type { Ancestor } from '../nowcast/ancestry.ts';
import type { PastAlert } from '../store/newAlerts.ts';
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

interface Case {
  targetId: string;
  cellId: string;
  ancestors: readonly Ancestor[];
  intensity: Intensity;
  frameMs: number;
  deliveryMode: DeliveryMode;
  night: boolean;
}

/** How to announce a cell that reaches a target, given the device's alerts of the last hour. */
export function decide(
  now: Case,
  past: readonly PastAlert[],
): DeliveryMode | 'suppressed' | 'repeat' {
  const { targetId, cellId, ancestors, intensity, frameMs, deliveryMode, night } = now;
  const sameStorm = past.filter(
    (alert) =>
      alert.targetId === targetId &&
      (alert.cellId === cellId ||
        ancestors.some(
          (ancestor) => ancestor.cellId === alert.cellId && alert.frameMs < ancestor.untilMs,
        )),
  );
  const told = (alert: PastAlert): boolean => alert.outcome !== 'suppressed';
  if (sameStorm.some((alert) => told(alert) && alert.intensity >= intensity)) return 'repeat';
  if (intensity === 4) return night && deliveryMode !== 'voice' ? 'sound' : deliveryMode;
  if (night)
    return sameStorm.some((alert) => alert.intensity === intensity) ? 'repeat' : 'suppressed';
  // Cases come most urgent first, and one sound a frame is enough.
  return past.some((alert) => told(alert) && alert.frameMs === frameMs) ? 'silent' : deliveryMode;
}
