import { eraseTarget } from './erase.ts';
import type { Db, DeviceRow } from './tables.ts';
import { currentTargetId } from './targets.ts';

export function findDevice(db: Db, id: string): Promise<DeviceRow | undefined> {
  return db.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The first save binds the secret. Resolves to false, changing nothing, if another is bound. */
export function saveDevice(db: Db, device: DeviceRow): Promise<boolean> {
  const { id, secretHash, pushToken, minIntensity, currentPosEnabled, currentPosRadiusKm } = device;
  const tokenless = { ...device, pushToken: null };
  return db.transaction().execute(async (trx) => {
    const saved = await trx
      .insertInto('devices')
      .values(tokenless)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(tokenless).where('devices.secretHash', '=', secretHash),
      )
      .returning('id')
      .executeTakeFirst();
    if (!saved) return false;
    if (pushToken !== null) {
      // A reinstall brings the same token under a new id, and the old device loses it.
      await forgetTokens(trx, [pushToken]);
      await trx.updateTable('devices').set({ pushToken }).where('id', '=', id).execute();
    }
    await trx
      .updateTable('targets')
      .set({ minIntensity })
      .where('deviceId', '=', id)
      .where('minIntensity', '<>', minIntensity)
      .execute();
    const current = currentTargetId(id);
    if (currentPosEnabled)
      await trx
        .updateTable('targets')
        .set({ radiusKm: currentPosRadiusKm })
        .where('id', '=', current)
        .execute();
    else await eraseTarget(trx, id, current);
    return true;
  });
}

/** Its places, position and alerts go with it. */
export async function deleteDevice(db: Db, id: string): Promise<void> {
  await db.deleteFrom('devices').where('id', '=', id).execute();
}

export async function forgetTokens(db: Db, tokens: string[]): Promise<void> {
  await db
    .updateTable('devices')
    .set({ pushToken: null })
    .where('pushToken', 'in', tokens)
    .execute();
}
