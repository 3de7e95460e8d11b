import { MINUTE_MS, toIso } from '@storm-alert/domain';
import { onTestFinished, vi } from 'vitest';

import { AlertService } from '../../src/alerts/alertService.ts';
import { Lane } from '../../src/alerts/lane.ts';
import { wallClock } from '../../src/clock.ts';
import { createFeed } from '../../src/feeds/createFeed.ts';
import { ingestHere } from '../../src/leader/ingest.ts';
import { recordingSender } from '../../src/push/recording.ts';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import { openStore } from '../../src/store/openStore.ts';
import { writeStormFrame } from './radarFiles.ts';
import { recordingLog, scratchFolder } from './scratch.ts';

/** 16:00 in Rome. */
export const START_MS = Date.parse('2026-07-11T14:00:00Z');

/** The whole server in this thread, on a folder feed unless told otherwise. */
export async function serveHere({
  address = { folder: scratchFolder() },
  folder = scratchFolder(),
  choice = { mode: 'replay', folder },
  clock = wallClock,
  wallNow = clock.now,
  env = {},
  senders = {},
} = {}) {
  const [log, recording, settings, store] = [
    recordingLog(),
    recordingSender(),
    readSettings({ STORM_ALERT_NEW_DEVICES_PER_HOUR: '1e9', ...env }),
    await openStore(address),
  ];
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    choice,
    settings,
    store,
    log,
    accounts: {},
    startAlerts(host) {
      const deps = { ...host, store, mode: choice.mode, wallNow };
      const lanes = ['ios', 'android', 'web'].map((platform) => [
        platform,
        new Lane({ ...deps, platform, sender: senders[platform] ?? recording }),
      ]);
      return new AlertService({ ...deps, lanes: Object.fromEntries(lanes) });
    },
    ingest: ingestHere(choice.mode, createFeed(choice, { settings, log, clock }), log),
    wallNow,
  });
  let stopped;
  const stop = () => (stopped ??= server.stop().then(() => store.db.destroy()));
  onTestFinished(stop);
  await (await fetch(`${server.url}/health`)).text();

  return {
    ...controlsOf(server.url, folder, store.db, () => log.lines.join('\n')),
    stop,
    log,
    address,
    pushes: recording.messages,
    pushesTo: ({ token }) =>
      recording.messages.filter((message) => message.token === token).map(({ payload }) => payload),
  };
}

/** What a test does with a server on a folder feed, in this process or another. */
export function controlsOf(url, folder, db, output) {
  const often = { interval: 20, timeout: 60_000 };
  const checked = (timeMs) =>
    vi.waitUntil(() => output().includes(`Published ${toIso(timeMs)}`), often);
  const waiting = () =>
    db.selectFrom('alerts').select('id').where('outcome', '=', 'waiting').execute();
  const allSent = () => vi.waitUntil(async () => (await waiting()).length === 0, often);
  return {
    url,
    folder,
    db,
    checked,
    waiting,
    allSent,
    async health() {
      const response = await fetch(`${url}/health`);
      return { status: response.status, ...(await response.json()) };
    },
    /** Puts a frame into the folder, and waits until its alerts have been stored and sent. */
    async publish(minutes, storms, { sent = true } = {}) {
      await writeStormFrame(folder, START_MS + minutes * MINUTE_MS, storms);
      await checked(START_MS + minutes * MINUTE_MS);
      if (sent) await allSent();
    },
  };
}
