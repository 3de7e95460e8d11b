import { HOUR_MS, type Alert, type AlertOutcome } from '@storm-alert/domain';

import { watchedIdOf } from './report.ts';

/** One place's alerts, newest first, with less than an hour between each two. */
export type Spell = [Alert, ...Alert[]];

/** Takes and gives the newest first. */
export function spellsOf(alerts: readonly Alert[]): Spell[] {
  const spells: Spell[] = [];
  const open = new Map<string, Spell>();
  for (const alert of alerts) {
    const key = watchedIdOf(alert);
    const spell = open.get(key);
    if (spell && Date.parse(spell.at(-1)!.issuedAt) - Date.parse(alert.issuedAt) < HOUR_MS) {
      spell.push(alert);
    } else {
      spells.push([alert]);
      open.set(key, spells.at(-1)!);
    }
  }
  return spells;
}

/** Null for an alert that came without its outcome, as one in a push does. */
export function fateOf({ outcome, state, quiet }: Alert): AlertOutcome | 'quiet' | null {
  if (state === 'suppressed_night') return 'suppressed';
  return outcome === 'delivered' && quiet ? 'quiet' : (outcome ?? null);
}
