import type { AlertRow, Db, DeviceRow, Outcome } from './tables.ts';

export type WaitingAlert = AlertRow &
  Pick<DeviceRow, 'pushToken' | 'language' | 'timeZone'> & { alertsOn: number | null };

/** The oldest alerts that have no outcome, with what it takes to send them. */
export function waitingAlerts(
  db: Db,
  platform: DeviceRow['platform'],
  limit: number,
): Promise<WaitingAlert[]> {
  return db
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
    .limit(limit)
    .execute();
}

/** A token that the push service calls dead is forgotten. */
export async function saveOutcome(
  db: Db,
  alerts: readonly WaitingAlert[],
  outcome: Outcome,
): Promise<void> {
  const serials = alerts.map(({ serial }) => serial);
  await db.updateTable('alerts').set({ outcome }).where('serial', 'in', serials).execute();
  if (outcome !== 'dead_token') return;
  const tokens = alerts.map(({ pushToken }) => pushToken);
  await db
    .updateTable('devices')
    .set({ pushToken: null })
    .where('pushToken', 'in', tokens)
    .execute();
}
