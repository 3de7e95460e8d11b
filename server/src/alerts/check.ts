import { setImmediate as yieldTurn } from 'node:timers/promises';

import {
  ALERT_INTENSITIES,
  etaMinutesOf,
  courseOf,
  type StormCell,
  type Course,
} from '@storm-alert/domain';

import { saveAlertCells } from '../store/newAlerts.ts';
import type { Db } from '../store/tables.ts';
import { activeTargetsAfter } from '../store/targets.ts';
import { issueAlerts, type Match, type Moment } from './issue.ts';
import { matchTargets, PAGE_SIZE } from './match.ts';

const BATCH = 200;

/** Lower is more urgent: the sooner ETA, then the stronger cell, then the sooner minute. */
function urgencyOf({ cell }: Course, contact: number): number {
  return (etaMinutesOf(contact) * 4 + (4 - cell.intensity)) * 61 + Math.floor(contact);
}

async function matchesByUrgency(
  db: Db,
  courses: readonly Course[],
  nowMs: number,
): Promise<Match[]> {
  const ranks: Match[][] = [];
  let page = await activeTargetsAfter(db, 0, PAGE_SIZE, nowMs);
  while (page.length > 0) {
    matchTargets(page, courses, ({ serial }, course, contact) =>
      (ranks[urgencyOf(course, contact)] ??= []).push({ serial, course }),
    );
    await yieldTurn();
    page = await activeTargetsAfter(db, page.at(-1)!.serial, PAGE_SIZE, nowMs);
  }
  return ([] as Match[]).concat(...Object.values(ranks));
}

/** The spec's trigger for one frame. `onStored` follows each batch, so that sending starts at once. */
export async function checkFrame(
  db: Db,
  cells: readonly StormCell[],
  moment: Moment,
  onStored: () => void,
): Promise<number> {
  const courses = cells
    .filter(({ intensity }) => intensity >= ALERT_INTENSITIES[0])
    .map((cell) => courseOf(cell));
  const matches = courses.length > 0 ? await matchesByUrgency(db, courses, moment.nowMs) : [];
  if (matches.length === 0) return 0;

  const matched = new Set<StormCell>();
  for (const { course } of matches) matched.add(course.cell);
  await saveAlertCells(db, moment.frameMs, [...matched]);

  let issued = 0;
  for (let from = 0; from < matches.length; from += BATCH) {
    const stored = await issueAlerts(db, matches.slice(from, from + BATCH), moment);
    if (stored > 0) onStored();
    issued += stored;
    await yieldTurn();
  }
  return issued;
}
