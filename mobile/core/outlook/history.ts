import { HOUR_MS, type Alert, type AlertOutcome } from '@storm-alert/domain';

import type { StoredState } from '../stored/schema.ts';

/** One place's alerts, newest first, with less than an hour between each two. */
export type AlertGroup = [Alert, ...Alert[]];

/** Takes and gives the newest first. */
export function groupsOf(alerts: readonly Alert[]): AlertGroup[] {
  const groups: AlertGroup[] = [];
  for (const alert of alerts) {
    const group = groups.findLast(([{ placeId }]) => placeId === alert.placeId);
    if (group && issuedMsOf(group.at(-1)!) - issuedMsOf(alert) < HOUR_MS) group.push(alert);
    else groups.push([alert]);
  }
  return groups;
}

export const issuedMsOf = ({ issuedAt }: Alert): number => Date.parse(issuedAt);

/** The server's copy stays, since only that has the alert's outcome. */
export function withAlert(history: readonly Alert[], alert: Alert): readonly Alert[] {
  if (history.some(({ id }) => id === alert.id)) return history;
  return [alert, ...history].sort((a, b) => issuedMsOf(b) - issuedMsOf(a));
}

/** Erases the name and spot of a deleted place, or of a position turned off, as the server will. */
export function erasedIfGone(alert: Alert, { places, settings }: StoredState): Alert {
  const { placeId, issuedAt } = alert;
  if (placeId ? places.some(({ id }) => id === placeId) : settings.currentPosEnabled) return alert;
  const filler = { cellId: '', etaMinutes: 0, contactAt: issuedAt, distanceKm: 0, said: undefined };
  return { ...alert, ...filler, placeName: placeId && '–', erased: true };
}

/** Null for an alert that came without its outcome, as one in a push does. */
export function fateOf({ outcome, state, quiet }: Alert): AlertOutcome | 'quiet' | null {
  if (state === 'suppressed_night') return 'suppressed';
  return outcome === 'delivered' && quiet ? 'quiet' : (outcome ?? null);
}
