import { notificationText, type Sky } from '@storm-alert/domain';

import { PUSH_LIFETIME_MS, type PushPayload } from '../push/sender.ts';
import type { WaitingAlert } from '../store/alertQueue.ts';
import { alertOf } from '../store/alerts.ts';
import { isSameSpot } from './rules.ts';

/** The push for a stored alert, in words that are true now, or the reason why none is sent. */
export function pushFor(
  row: WaitingAlert,
  sky: Sky | undefined,
  nowMs: number,
): { token: string; payload: PushPayload } | 'withdrawn' | 'no_token' | 'too_late' {
  const { lat, lon, targetLat, targetLon, pushToken, language, timeZone } = row;
  if (lat === null || lon === null || targetLat === null || targetLon === null) return 'withdrawn';
  const spot = { lat: targetLat, lon: targetLon };
  if (!isSameSpot(row.placeName, { lat, lon }, spot)) return 'withdrawn';
  if (pushToken === null) return 'no_token';
  const leftMs = row.issuedMs + PUSH_LIFETIME_MS - nowMs;
  if (leftMs <= 0) return 'too_late';

  // Whoever reads a push has received it.
  const alert = alertOf({ ...row, outcome: 'delivered' }, nowMs);
  const { title, body } = notificationText(
    alert,
    { language, timeZone, nowMs },
    sky && { sky, spot },
  );
  const payload = {
    title,
    body,
    alert,
    // A target's quiet alerts replace each other, and nothing replaces one that sounded.
    collapseId: row.quiet ? `quiet:${row.targetId}` : row.id,
    lifetimeSeconds: Math.ceil(leftMs / 1000),
    quietChannel: row.quietChannel === 1,
  };
  return { token: pushToken, payload };
}
