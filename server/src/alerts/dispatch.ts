import { hash } from 'node:crypto';

import { notificationText, type DeviceBody } from '@storm-alert/domain';

import { messageOf, type Log } from '../log.ts';
import { PUSH_LIFETIME_MS, type Sender } from '../push/sender.ts';
import type { ServerTime } from '../serverTime.ts';
import { alertOf } from '../store/alerts.ts';
import type { AlertRow, Db, DeviceRow, Outcome } from '../store/tables.ts';

const BATCH = 200;

type Waiting = AlertRow &
  Pick<DeviceRow, 'pushToken' | 'language' | 'timeZone'> & { alertsOn: number | null };

export interface Lane {
  db: Db;
  platform: DeviceBody['platform'];
  sender: Sender;
  time: ServerTime;
  log: Log;
}

async function send({ sender, time: { nowMs } }: Lane, row: Waiting): Promise<Outcome> {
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
  const rows: Waiting[] = await db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .leftJoin('targets', (join) =>
      join
        .onRef('targets.id', '=', 'alerts.targetId')
        .onRef('targets.deviceId', '=', 'alerts.deviceId'),
    )
    .selectAll('alerts')
    .select(['pushToken', 'language', 'timeZone', 'alertsOn'])
    .where('alerts.platform', '=', platform)
    .where('outcome', 'is', null)
    .orderBy('alerts.serial')
    .limit(BATCH)
    .execute();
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
    await db
      .updateTable('alerts')
      .set({ outcome })
      .where(
        'serial',
        'in',
        these.map(({ serial }) => serial),
      )
      .execute();
    if (outcome === 'dead_token') {
      await db
        .updateTable('devices')
        .set({ pushToken: null })
        .where(
          'pushToken',
          'in',
          these.map(({ pushToken }) => pushToken),
        )
        .execute();
    }
  }
  return true;
}
