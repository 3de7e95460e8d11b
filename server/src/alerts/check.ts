import { setImmediate } from 'node:timers/promises';

import { ALERT_INTENSITIES, contactMsOf, type Course } from '@storm-alert/domain';

import { addAlerts, loadSubscribers, saveAlertCells } from '../store/newAlerts.ts';
import type { Store } from '../store/store.ts';
import { activeTargetsAfter, type TargetPoint } from '../store/targets.ts';
import { alertsFor, type Moment } from './issue.ts';
import { isUrgent } from './rules.ts';

/** Targets are read this many at a time, and pushes leave in between. */
const PAGE_SIZE = 2500;
/** This many devices' alerts are stored in one transaction, and other writers go in between. */
const BATCH = 400;

interface Threatened {
  deviceId: string;
  /** The cells that reach any of its targets. */
  courses: Set<Course>;
  contactMs: number;
}

/** The devices with a target that a cell of its minimum level will reach, in the targets' order. */
export function matchTargets(
  targets: readonly TargetPoint[],
  courses: readonly Course[],
  frameMs: number,
): Threatened[] {
  const found: Threatened[] = [];
  const frame = { observedMs: frameMs };
  for (const target of targets) {
    const { deviceId, minIntensity } = target;
    for (const course of courses) {
      if (course.cell.intensity < minIntensity) continue;
      const contactMs = contactMsOf(frame, course, target);
      if (contactMs === undefined) continue;
      if (found.at(-1)?.deviceId !== deviceId)
        found.push({ deviceId, courses: new Set(), contactMs });
      const device = found.at(-1)!;
      device.courses.add(course);
      device.contactMs = Math.min(device.contactMs, contactMs);
    }
  }
  return found;
}

/** Batches of devices. Those with an urgent threat come as they are found, and the rest after them. */
async function* threatenedDevices(
  { db }: Store,
  courses: readonly Course[],
  { frameMs, nowMs, wallMs }: Moment,
): AsyncGenerator<Threatened[]> {
  const [urgent, later]: [Threatened[], Threatened[]] = [[], []];
  let page = await activeTargetsAfter(db, '', PAGE_SIZE, wallMs);
  while (page.length > 0) {
    for (const device of matchTargets(page, courses, frameMs))
      (isUrgent({ contactMs: device.contactMs, issuedMs: nowMs }) ? urgent : later).push(device);
    while (urgent.length >= BATCH) yield urgent.splice(0, BATCH);
    await setImmediate();
    page = await activeTargetsAfter(db, page.at(-1)!.deviceId, PAGE_SIZE, wallMs);
  }
  const rest = urgent.concat(later);
  for (let from = 0; from < rest.length; from += BATCH) yield rest.slice(from, from + BATCH);
}

/** The spec's trigger for one frame. It yields the number stored after each batch. */
export async function* checkFrame(store: Store, moment: Moment): AsyncGenerator<number> {
  const storms = moment.sky.courses.filter(({ cell }) => cell.intensity >= ALERT_INTENSITIES[0]);
  if (storms.length === 0) return;
  const cells = storms.map(({ cell }) => cell);
  let cellsSaved;
  for await (const batch of threatenedDevices(store, storms, moment)) {
    // All of them, since a list of those that matched would tell where the targets are.
    await (cellsSaved ??= saveAlertCells(store.db, cells, moment));
    const reaching = new Map(batch.map(({ deviceId, courses }) => [deviceId, courses]));
    const devices = await loadSubscribers(store, [...reaching.keys()], moment);
    const alerts = devices.flatMap((device) => alertsFor(device, reaching.get(device.id)!, moment));
    yield alerts.length && (await addAlerts(store, alerts));
    await setImmediate();
  }
}
