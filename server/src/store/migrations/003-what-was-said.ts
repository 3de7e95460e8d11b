import { sql, type Kysely, type Migration } from 'kysely';

import type { Dialect } from '../store.ts';

const STATEMENTS = [
  'alter table alerts add column said text',
  'alter table devices drop column "quietChannel"',
  'drop index "devicesUnreachable"',
  `create index "devicesUnreachable" on devices ("heardMs")
    where ("pushToken" is null or platform = 'web') is true`,
];

/** PostgreSQL would copy sample values into its statistics, where erasing does not reach. */
const NO_SAMPLES = 'alter table alerts alter said set statistics 0';

/** Lets an alert keep its outlook, and the purge find browsers as well as phones with no token. */
export function whatWasSaid(dialect: Dialect): Migration {
  return {
    async up(db: Kysely<unknown>) {
      for (const statement of [...STATEMENTS, ...(dialect === 'postgres' ? [NO_SAMPLES] : [])])
        await sql.raw(statement).execute(db);
    },
  };
}
