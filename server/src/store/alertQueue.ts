import type { AlertOutcome, Point } from '@storm-alert/domain';
import { sql, type RawBuilder } from 'kysely';

import { forgetTokens } from './devices.ts';
import type { Store } from './store.ts';
import type { AlertRow, Db, DeviceRow } from './tables.ts';

export type WaitingAlert = AlertRow &
  Pick<DeviceRow, 'pushToken' | 'language' | 'timeZone' | 'quietChannel'> & {
    /** Where its target is now; null if it is deleted or its alerts are off. */
    targetLat: Point['lat'] | null;
    targetLon: Point['lon'] | null;
  };

export interface Answer {
  serial: number;
  outcome: AlertOutcome;
  pushToken: string | null;
}

/** A partial index serves only a query that spells its condition out. */
const outcomeIs = (outcome: AlertOutcome): RawBuilder<boolean> =>
  sql`outcome = ${sql.lit(outcome)}`;

/**
 * The most urgent alerts that wait and are not taken, with what it takes to send them: those that
 * sound before the quiet ones, then the sooner ETA, then the stronger cell, whatever their frame.
 */
export async function waitingAlerts(
  db: Db,
  platform: DeviceRow['platform'],
  limit: number,
  taken: ReadonlySet<number>,
): Promise<WaitingAlert[]> {
  const queue = await db
    .selectFrom('alerts')
    .select('serial')
    .where('platform', '=', platform)
    .where(outcomeIs('waiting'))
    .orderBy('quiet')
    .orderBy('etaMinutes')
    .orderBy('intensity', 'desc')
    .orderBy('serial')
    .limit(limit + taken.size)
    .execute();
  const serials = queue
    .map(({ serial }) => serial)
    .filter((serial) => !taken.has(serial))
    .slice(0, limit);
  if (serials.length === 0) return [];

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
    .select(['pushToken', 'language', 'timeZone', 'quietChannel'])
    .select(['targets.lat as targetLat', 'targets.lon as targetLon'])
    .where('serial', 'in', serials)
    .execute();
  const bySerial = new Map(rows.map((row) => [row.serial, row]));
  return serials.flatMap((serial) => bySerial.get(serial) ?? []);
}

/** The first outcome stands, even against a stalled leader's. A dead token is forgotten. */
export async function saveAnswers(store: Store, answers: readonly Answer[]): Promise<void> {
  await store.writeInBulk(async (trx) => {
    const dead = answers.filter(({ outcome }) => outcome === 'dead_token');
    if (dead.length > 0)
      await forgetTokens(
        trx,
        dead.map(({ pushToken }) => pushToken!),
      );
    for (const outcome of new Set(answers.map((answer) => answer.outcome))) {
      const serials = answers.filter((answer) => answer.outcome === outcome).map((a) => a.serial);
      await trx
        .updateTable('alerts')
        .set({ outcome, platform: null })
        .where('serial', 'in', serials)
        .where('outcome', '=', 'waiting')
        .execute();
    }
  });
}

export interface QueueState {
  waiting: number;
  /** By the wall clock; null when none waits. */
  oldestStoredMs: number | null;
  failed: number;
}

/** `failed` counts among the alerts stored since that time. */
export async function queueState(db: Db, sinceMs: number): Promise<QueueState> {
  const count = db.fn.countAll<number>();
  const { waiting, first } = await db
    .selectFrom('alerts')
    // The sum keeps the planner from walking the whole table in order of serial.
    .select([count.as('waiting'), sql<number | null>`min(serial + 0)`.as('first')])
    .where(outcomeIs('waiting'))
    .executeTakeFirstOrThrow();
  const oldest = await db
    .selectFrom('alerts')
    .select('storedMs')
    .where('serial', '=', first)
    .executeTakeFirst();
  const { failed } = await db
    .selectFrom('alerts')
    .select(count.as('failed'))
    .where(outcomeIs('failed'))
    .where('storedMs', '>=', sinceMs)
    .executeTakeFirstOrThrow();
  return { waiting, oldestStoredMs: oldest?.storedMs ?? null, failed };
}
