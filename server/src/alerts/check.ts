import { ALERT_INTENSITIES, courseOf, type Course, type StormCell } from '@storm-alert/domain';

import { nextTurn } from '../nextTurn.ts';
import { addAlerts, saveAlertCells } from '../store/newAlerts.ts';
import type { Store } from '../store/store.ts';
import { activeTargetsAfter } from '../store/targets.ts';
import { alertsFor, type Moment } from './issue.ts';
import { matchTargets, PAGE_SIZE } from './match.ts';

/** About this many matches are decided in one transaction, and requests are served in between. */
const BATCH = 200;

/** The cells that reach any of a device's targets, by device. */
type Threatened = Map<string, Set<Course>>;

/** In order of device, which is the order that the store lies in. */
async function* threatenedDevices(
  { db }: Store,
  courses: readonly Course[],
  wallMs: number,
): AsyncGenerator<Threatened> {
  let batch: Threatened = new Map();
  let size = 0;
  let page = await activeTargetsAfter(db, '', PAGE_SIZE, wallMs);
  while (page.length > 0) {
    const reaching: Course[][] = [];
    matchTargets(page, courses, (index, course) => (reaching[index] ??= []).push(course));
    for (const [index, { deviceId }] of page.entries()) {
      const found = reaching[index];
      if (!found) continue;
      if (size >= BATCH && !batch.has(deviceId)) {
        yield batch;
        [batch, size] = [new Map(), 0];
      }
      batch.set(deviceId, new Set([...(batch.get(deviceId) ?? []), ...found]));
      size += found.length;
    }
    await nextTurn();
    page = await activeTargetsAfter(db, page.at(-1)!.deviceId, PAGE_SIZE, wallMs);
  }
  if (size > 0) yield batch;
}

/** The spec's trigger for one frame. It yields the number stored after each batch. */
export async function* checkFrame(
  store: Store,
  cells: readonly StormCell[],
  moment: Moment,
): AsyncGenerator<number> {
  const storms = cells.filter(({ intensity }) => intensity >= ALERT_INTENSITIES[0]);
  if (storms.length === 0) return;
  const courses = storms.map((cell) => courseOf(cell));
  let cellsSaved;
  for await (const batch of threatenedDevices(store, courses, moment.wallMs)) {
    // All of them, since a list of those that matched would tell where the targets are.
    await (cellsSaved ??= saveAlertCells(store.db, storms, moment));
    yield await addAlerts(store, [...batch.keys()], moment, (device) =>
      alertsFor(device, batch.get(device.id)!, moment),
    );
    await nextTurn();
  }
}
