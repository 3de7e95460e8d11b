// The `storm-alert` command.
import type { AlertService, AlertThreadData } from '../alerts/alertService.ts';
import { wallClock } from '../clock.ts';
import { callableThread } from '../entries.ts';
import { ingestInThread } from '../leader/thread.ts';
import { messageOf, type Log } from '../log.ts';
import { pushWarning, readPushAccounts } from '../push/accounts.ts';
import { startServer } from '../server.ts';
import { readSettings, type Settings } from '../settings.ts';
import { openStore, type StoreAddress } from '../store/openStore.ts';
import { tempFolder } from '../tempFolder.ts';
import { readOptions, type Options } from './options.ts';

const FEED_WORDS = { live: 'live radar', 'stand-in': 'simulated storms', replay: 'recorded radar' };

const log: Log = { info: (line) => console.log(line), warn: (line) => console.warn(line) };

function storeAddressOf({ data }: Options, { DATABASE_URL: databaseUrl }: Settings): StoreAddress {
  if (databaseUrl) return { databaseUrl };
  return { folder: data ?? tempFolder() };
}

async function main(): Promise<void> {
  const options = readOptions(process.argv);
  const settings = readSettings(process.env);
  const accounts = readPushAccounts(settings);
  const address = storeAddressOf(options, settings);
  const store = await openStore(address);
  const workerData: AlertThreadData = { address, accounts, mode: options.choice.mode };
  const ingest = ingestInThread(
    { choice: options.choice, archive: options.archive, settings },
    log,
  );
  const server = await startServer({
    ...options,
    settings,
    store,
    accounts,
    startAlerts: (host) =>
      callableThread<AlertService>('alerts/alertsMain.ts', { workerData }, host),
    ingest,
    log,
    wallNow: wallClock.now,
  });

  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    await server.stop();
    // The alert thread's connection stays open, so closing this one would leave SQLite's log as it is.
    await store.scrub().catch((error) => log.warn(messageOf(error)));
    await store.db.destroy();
    log.info('Stopped.');
    process.exit(0);
  };
  // Under npm, Ctrl-C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));

  const warning = pushWarning(accounts);
  if (warning) log.info(warning);
  log.info(`Storm Alert is serving ${FEED_WORDS[options.choice.mode]} at ${server.url}`);
}

await main().catch((error) => {
  console.error(`error: ${messageOf(error)}`);
  process.exit(1);
});
