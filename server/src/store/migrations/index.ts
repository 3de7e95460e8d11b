import { Migrator, type Kysely, type MigrationProvider } from 'kysely';

import type { Dialect } from '../store.ts';
import { firstRelease } from './001-first-release.ts';
import { erasableAlerts } from './002-erasable-alerts.ts';
import { whatWasSaid } from './003-what-was-said.ts';

/** A released migration never changes: a new shape gets the next number. */
export async function migrate<T>(db: Kysely<T>, dialect: Dialect): Promise<void> {
  const getMigrations: MigrationProvider['getMigrations'] = async () => ({
    '001-first-release': firstRelease(dialect),
    '002-erasable-alerts': erasableAlerts(dialect),
    '003-what-was-said': whatWasSaid(dialect),
  });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (/previously executed migration/.test(String(error)))
    throw new Error('it was written by a newer release');
  if (error) throw error;
}
