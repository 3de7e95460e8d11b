import { sql, type Kysely, type Migration } from 'kysely';

import type { Dialect } from '../store.ts';

/** Lets an alert keep its outlook, the queue go by urgency, and the purge find silent browsers. */
export function whatWasSaid(dialect: Dialect): Migration {
  async function up(db: Kysely<unknown>): Promise<void> {
    await sql`alter table alerts add column said text`.execute(db);
    await sql`alter table devices drop column "quietChannel"`.execute(db);
    await sql`drop index "alertsWaiting"`.execute(db);
    await sql`create index "alertsWaiting"
      on alerts (platform, "contactMs", quiet, intensity desc, serial)
      where outcome = 'waiting'`.execute(db);
    await sql`drop index "devicesUnreachable"`.execute(db);
    await sql`create index "devicesUnreachable" on devices ("heardMs")
      where ("pushToken" is null or platform = 'web') is true`.execute(db);
    // PostgreSQL would copy sample values into its statistics, where erasing does not reach.
    if (dialect === 'postgres')
      await sql`alter table alerts alter said set statistics 0`.execute(db);
  }
  return { up };
}
