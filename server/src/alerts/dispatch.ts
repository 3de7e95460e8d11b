import { hash } from 'node:crypto';

import { notificationText, type DeviceBody } from '@storm-alert/domain';

import type { ServerTime } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import { PUSH_LIFETIME_MS, type Sender } from '../push/sender.ts';
import { saveOutcome, waitingAlerts, type WaitingAlert } from '../store/alertQueue.ts';
import { alertOf } from '../store/alerts.ts';
import type { Db, Outcome } from '../store/tables.ts';

const BATCH = 200;

export interface Lane {
  db: Db;
  platform: DeviceBody['platform'];
  sender: Sender;
  time: ServerTime;
  log: Log;
}

async function send({ sender, time: { nowMs } }: Lane, row: WaitingAlert): Promise<Outcome> {
  if (!row.alertsOn) return 'withdrawn';
  if (row.pushToken === null) return 'no_token';
  if (nowMs - row.issuedMs > PUSH_LIFETIME_MS) return 'too_late';
  const alert = alertOf(row, nowMs);
  return sender.send(row.pushToken, {
    ...notificationText(alert, { language: row.language, timeZone: row.timeZone, nowMs }),
    alert,
    collapseId: hash('sha1', `${row.targetId} ${row.cellId}`),
    lifetimeSeconds: Math.ceil((row.issuedMs + PUSH_LIFETIME_MS - nowMs) / 1000),
  });
}

/**
 * Sends the oldest stored alerts that have no outcome, which are the most urgent, and resolves to
 * whether there were any. The store is the queue, so a restart picks up where a kill left off.
 */
export async function dispatchBatch(lane: Lane): Promise<boolean> {
  const { db, platform, log } = lane;
  const rows = await waitingAlerts(db, platform, BATCH);
  if (rows.length === 0) return false;

  const faults = new Map<string, number>();
  const outcomes = await Promise.all(
    rows.map((row) =>
      send(lane, row).catch((error): Outcome => {
        faults.set(messageOf(error), (faults.get(messageOf(error)) ?? 0) + 1);
        return 'failed';
      }),
    ),
  );
  for (const [fault, count] of faults)
    log.warn(
      `${count} ${platform} push${count === 1 ? '' : 'es'} failed and will not be retried: ${fault}`,
    );

  for (const outcome of new Set(outcomes)) {
    const these = rows.filter((_, index) => outcomes[index] === outcome);
    await saveOutcome(db, these, outcome);
  }
  return true;
}
