import type { AddressInfo } from 'node:net';

import type { AlertHost, AlertService } from './alerts/alertService.ts';
import { ServerTime } from './clock.ts';
import type { FeedChoice } from './feeds/feed.ts';
import { createApi } from './http/createApi.ts';
import type { Ingest } from './leader/ingest.ts';
import { leadWhenPossible } from './leader/lead.ts';
import { messageOf, withoutRepeats, type Log } from './log.ts';
import type { PushAccounts } from './push/accounts.ts';
import { Published } from './runs/published.ts';
import type { Settings } from './settings.ts';
import { loadNote, saveNote } from './store/notes.ts';
import type { Store } from './store/store.ts';

export interface ServerDeps {
  host: string;
  port: number;
  choice: FeedChoice;
  settings: Settings;
  store: Store;
  ingest: Ingest;
  accounts: PushAccounts;
  startAlerts: (host: AlertHost) => AlertService;
  wallNow: () => number;
  log: Log;
}

export interface Server {
  url: string;
  /** Stops serving, ingesting and sending. The store is the caller's to close. */
  stop(): Promise<void>;
}

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'the port is in use; choose another with --port',
  EACCES: 'the port needs more rights; choose another with --port',
};

export async function startServer(deps: ServerDeps): Promise<Server> {
  const { host, port, choice, store, log } = deps;
  const { db, flush } = store;
  if (choice.mode === 'live') await saveNote(db, 'served live', true);
  else if (await loadNote(db, 'served live')) {
    throw new Error(
      'This database is a live server’s, and its users would be alerted to storms that are not there. Use another --data or DATABASE_URL.',
    );
  }
  const time = new ServerTime(choice.mode, deps.wallNow);
  const published = new Published(store, choice.mode, log, (latestMs) => time.follow(latestMs));
  const warn = withoutRepeats(log.warn);
  const alerts = deps.startAlerts({ part: (key) => published.part(key), warn });
  let onStarted!: () => void;
  const started = new Promise<void>((resolve) => (onStarted = resolve));

  const api = await createApi({ ...deps, db, flush, published, alerts, time, started });
  await api.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on ${host}:${port}: ${LISTEN_FAULTS[cause.code!] ?? messageOf(cause)}.`,
      { cause },
    );
  });

  const stopping = new AbortController();
  const leading = leadWhenPossible({ ...deps, published, alerts, onStarted }, stopping.signal);
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(api.server.address() as AddressInfo).port}`,
    async stop() {
      stopping.abort();
      await Promise.all([leading, api.close()]);
    },
  };
}
