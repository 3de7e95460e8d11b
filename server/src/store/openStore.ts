import { messageOf } from '../log.ts';
import type { Store } from './store.ts';

export type StoreAddress = { folder: string } | { databaseUrl: string };

export async function openStore(address: StoreAddress): Promise<Store> {
  const sqlite = 'folder' in address;
  let store: Store | undefined;
  try {
    store = sqlite
      ? (await import('./sqlite.ts')).openSqlite(address.folder)
      : (await import('./postgres.ts')).openPostgres(address.databaseUrl);
    await store.migrate();
    return store;
  } catch (cause) {
    await store?.db.destroy();
    throw new Error(
      `Cannot use ${sqlite ? `the data folder ${address.folder}` : 'the database at DATABASE_URL'}: ${messageOf(cause)}.`,
      { cause },
    );
  }
}
