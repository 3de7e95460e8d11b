import {
  isStormDue,
  outlookOf,
  pushText,
  rankOf,
  type Alert,
  type AlertOutcome,
  type Sky,
} from '@storm-alert/domain';

import { PUSH_LIFETIME_MS, type PushPayload } from '../push/sender.ts';
import type { WaitingAlert } from '../store/alertQueue.ts';
import { alertOf } from '../store/alerts.ts';
import { isSameSpot } from './rules.ts';

/** A stored alert with an outlook that is true now, or the reason why it is not sent. */
function alertNow(row: WaitingAlert, sky: Sky, nowMs: number): Alert | AlertOutcome {
  const { targetLat: lat, targetLon: lon, placeName: name, radiusKm } = row;
  if (lat === null || lon === null || !isSameSpot(row, { name, lat, lon, radiusKm }))
    return 'withdrawn';
  if (row.pushToken === null) return 'no_token';
  if (row.issuedMs + PUSH_LIFETIME_MS <= nowMs) return 'too_late';

  const alert = alertOf(row, nowMs);
  // Whoever reads a push has received it.
  alert.outcome = 'delivered';
  if (alert.said && row.frameMs >= sky.observedMs) return alert;
  alert.said = outlookOf(sky, { lat, lon, radiusKm });
  return isStormDue(alert.said) ? alert : 'too_late';
}

/** The one push for the alerts that wait for a phone. A row that is left out gets its outcome here. */
export function pushFor(rows: WaitingAlert[], sky: Sky, nowMs: number): PushPayload | undefined {
  const alerts: Alert[] = [];
  for (const row of rows) {
    const alert = alertNow(row, sky, nowMs);
    if (typeof alert === 'string') row.outcome = alert;
    else alerts.push(alert);
  }
  const [leading] = alerts.sort((a, b) => rankOf(b.said!) - rankOf(a.said!));
  if (!leading) return undefined;

  const { quiet, delivery } = alerts.find((alert) => !alert.quiet) ?? leading;
  const { language, timeZone, issuedMs } = rows.at(-1)!;
  const { title, body } = pushText(alerts, { language, timeZone, nowMs });
  return {
    title,
    body,
    alert: Object.assign(leading, { quiet, delivery }),
    // A target's quiet pushes replace each other, and nothing replaces one that sounded.
    collapseId: quiet ? `quiet:${leading.placeId ?? 'position'}` : leading.id,
    lifetimeSeconds: Math.ceil((issuedMs + PUSH_LIFETIME_MS - nowMs) / 1000),
  };
}
