import { HOUR_MS, type AlertOutcome, type Point } from '@storm-alert/domain';
import { sql, type RawBuilder } from 'kysely';

import { forgetTokens } from './devices.ts';
import type { Store } from './store.ts';
import type { AlertRow, Db, DeviceRow } from './tables.ts';

export type WaitingAlert = AlertRow &
  Pick<DeviceRow, 'pushToken' | 'language' | 'timeZone'> & {
    /** Where its target is now; null if it is deleted or its alerts are off. */
    targetLat: Point['lat'] | null;
    targetLon: Point['lon'] | null;
  };

/** A partial index serves only a query that spells its condition out. */
const outcomeIs = (outcome: AlertOutcome): RawBuilder<boolean> =>
  sql`outcome = ${sql.lit(outcome)}`;

/**
 * The next phones that are not taken, each as all the alerts that wait for it, oldest first. The
 * soonest arrival goes first, then a push that sounds, then the stronger cell, whatever their frame.
 */
export async function waitingPhones(
  { db, isAmong }: Store,
  platform: DeviceRow['platform'],
  count: number,
  taken: ReadonlySet<string>,
): Promise<WaitingAlert[][]> {
  const head = await db
    .selectFrom('alerts')
    .select(['deviceId', 'frameMs'])
    .where('platform', '=', platform)
    .where(outcomeIs('waiting'))
    .where(({ not, parens }) => not(parens(isAmong('deviceId', [...taken]))))
    .orderBy('contactMs')
    .orderBy('quiet')
    .orderBy('intensity', 'desc')
    .orderBy('serial')
    .limit(count)
    .execute();
  if (head.length === 0) return [];
  const phones = new Map(head.map(({ deviceId }) => [deviceId, [] as WaitingAlert[]]));
  const oldestMs = Math.min(...head.map(({ frameMs }) => frameMs));

  const rows = await db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .leftJoin('targets', (join) =>
      join
        .onRef('targets.deviceId', '=', 'alerts.deviceId')
        .onRef('targets.id', '=', 'alerts.targetId')
        .on('alertsOn', '=', 1),
    )
    .selectAll('alerts')
    .select(['pushToken', 'language', 'timeZone'])
    .select(['targets.lat as targetLat', 'targets.lon as targetLon'])
    .where(isAmong('alerts.deviceId', [...phones.keys()]))
    .where('frameMs', '>', oldestMs - HOUR_MS)
    // Joined into one text, so that the planner goes by device and does not walk the whole queue.
    .where(sql`alerts.platform || ' ' || outcome`, '=', `${platform} waiting`)
    .execute();
  for (const row of rows.sort((a, b) => a.serial - b.serial)) phones.get(row.deviceId)!.push(row);
  return [...phones.values()].filter(({ length }) => length > 0);
}

/** The first outcome stands, even against a stalled leader's. A dead token is forgotten. */
export function saveOutcomes({ db, isAmong }: Store, alerts: WaitingAlert[]): Promise<void> {
  const deadTokens = alerts.filter((a) => a.outcome === 'dead_token').map((a) => a.pushToken!);
  return db.transaction().execute(async (trx) => {
    if (deadTokens.length > 0) await forgetTokens(trx, deadTokens);
    for (const outcome of new Set(alerts.map((alert) => alert.outcome))) {
      const serials = alerts.filter((alert) => alert.outcome === outcome).map((a) => a.serial);
      await trx
        .updateTable('alerts')
        .set({ outcome, platform: null })
        .where(isAmong('serial', serials))
        .where('platform', 'is not', null)
        .execute();
    }
  });
}

export interface QueueState {
  waiting: number;
  oldestWaitingSeconds: number | null;
  recentFailures: number;
}

export async function queueState(db: Db, wallMs: number, recentMs: number): Promise<QueueState> {
  const count = db.fn.countAll<number>();
  const { waiting, oldestMs } = await db
    .selectFrom('alerts')
    .select([count.as('waiting'), db.fn.min<number | null>('storedMs').as('oldestMs')])
    .where(outcomeIs('waiting'))
    .executeTakeFirstOrThrow();
  const { failed } = await db
    .selectFrom('alerts')
    .select(count.as('failed'))
    .where(outcomeIs('failed'))
    .where('storedMs', '>=', wallMs - recentMs)
    .executeTakeFirstOrThrow();
  const oldestWaitingSeconds = oldestMs && Math.max(0, Math.round((wallMs - oldestMs) / 1000));
  return { waiting, oldestWaitingSeconds, recentFailures: failed };
}
