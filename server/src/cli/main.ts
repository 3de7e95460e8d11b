// The `storm-alert` command.
import { wallClock } from '../clock.ts';
import { ingestInThread } from '../leader/thread.ts';
import { messageOf, type Log } from '../log.ts';
import { createSenders, pushWarning } from '../push/createSenders.ts';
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
  const senders = await createSenders(settings);
  const store = await openStore(storeAddressOf(options, settings));
  const ingest = ingestInThread(
    { choice: options.choice, archive: options.archive, settings },
    log,
  );
  const server = await startServer({
    ...options,
    settings,
    store,
    senders,
    ingest,
    log,
    wallNow: wallClock.now,
  });

  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    await server.stop();
    await Promise.all([
      store.db.destroy(),
      ...Object.values(senders).map((sender) => sender.close?.()),
    ]);
    log.info('Stopped.');
    process.exit(0);
  };
  // Under npm, Ctrl-C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));

  const warning = pushWarning(senders);
  if (warning) log.info(warning);
  log.info(`Storm Alert is serving ${FEED_WORDS[options.choice.mode]} at ${server.url}`);
}

await main().catch((error) => {
  console.error(`error: ${messageOf(error)}`);
  process.exit(1);
});
