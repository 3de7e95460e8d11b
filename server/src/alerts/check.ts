import { setImmediate } from 'node:timers/promises';

import { ALERT_INTENSITIES, MINUTE_MS, type Course } from '@storm-alert/domain';

import { addAlerts, loadSubscribers, saveAlertCells } from '../store/newAlerts.ts';
import type { Store } from '../store/store.ts';
import { activeTargetsAfter } from '../store/targets.ts';
import { alertsFor, type Moment } from './issue.ts';
import { matchTargets, PAGE_SIZE } from './match.ts';
import { isUrgent } from './rules.ts';

/** This many devices' alerts are stored in one transaction, and other writers go in between. */
const BATCH = 200;

interface Threatened {
  deviceId: string;
  /** The cells that reach any of its targets. */
  courses: Set<Course>;
  contactMs: number;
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
    const found = new Map<string, Threatened>();
    matchTargets(page, courses, ({ deviceId }, course, contact) => {
      const device = found.get(deviceId) ?? { deviceId, courses: new Set(), contactMs: Infinity };
      device.courses.add(course);
      device.contactMs = Math.min(device.contactMs, frameMs + Math.floor(contact) * MINUTE_MS);
      found.set(deviceId, device);
    });
    // The store lies in order of device, so a batch in that order touches few of its pages.
    for (const deviceId of [...found.keys()].sort()) {
      const device = found.get(deviceId)!;
      (isUrgent({ contactMs: device.contactMs, issuedMs: nowMs }) ? urgent : later).push(device);
    }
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
