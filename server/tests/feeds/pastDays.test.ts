import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { MINUTE_MS } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { ROOT } from '../../../scripts/expo.ts';
import { wallClock } from '../../src/clock.ts';
import { timeInName } from '../../src/radar/stamp.ts';
import { readSettings } from '../../src/settings.ts';
import { fetchPastDays } from '../../src/verify/pastDays.ts';
import { serveAgencies } from '../support/agencies.ts';
import { at, stormAt } from '../support/liveWeather.ts';
import { paintStorms, withWindFarm } from '../support/paintStorms.ts';
import { geoTiffOf } from '../support/radarFiles.ts';
import { readEvent } from '../support/readEvent.ts';
import { recordingLog, scratchFolder } from '../support/scratch.ts';

const minutesOf = (timeMs) => (timeMs - at(0)) / MINUTE_MS;
const fileOf = (field) => geoTiffOf(field, [7, 44, 9, 46]);
const minutesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.h5'))
    .map((name) => minutesOf(timeInName(name)));

/** A frame every 20 minutes from 14:00 to 19:40, with a storm at 16:40 alone. */
function oneStorm(timeMs) {
  const minutes = minutesOf(timeMs);
  const has = minutes >= 0 && minutes < 360 && minutes % 20 === 0;
  return has && fileOf(paintStorms(minutes === 160 ? [stormAt(at(0))] : []));
}
const STORMY = [100, 120, 140, 160, 180, 200, 220];

async function service(dpc) {
  const [agencies, folder, log, pausesMs] = [
    await serveAgencies(wallClock, { dpc }),
    scratchFolder(),
    recordingLog(),
    [],
  ];
  const clock = { ...wallClock, sleep: async (ms) => void pausesMs.push(ms) };
  const days = {
    folder,
    hoursMs: [0, 60, 120, 180, 240, 300].map(at),
    pauseMs: 1000,
    onProgress: () => undefined,
  };
  const fetchDays = () => fetchPastDays(days, { settings: readSettings(agencies.env), log, clock });
  return { ...agencies, folder, log, pausesMs, fetchDays };
}

it('backs off from a failing service, stops, and resumes with nothing lost', async () => {
  const { faults, requests, folder, log, pausesMs, fetchDays } = await service(oneStorm);
  const asked = (end) => requests.filter(({ url }) => url.pathname.endsWith(end)).length;
  faults.dpc = (response) => asked('17-00.tif') > 0 && response.writeHead(500).end('{}');
  await expect(fetchDays()).rejects.toThrow(/keeps failing at 2026-07-11T17:00.*HTTP 500/);
  expect(pausesMs).toEqual([...Array(37).fill(1000), 10_000, 60_000]);

  faults.dpc = null;
  expect(await fetchDays()).toEqual({ fetched: 12, missing: 36, kept: 3 });
  expect((await readEvent(folder, log)).map(({ timeMs }) => minutesOf(timeMs))).toEqual(STORMY);
  expect([asked('15-40.tif'), log.warnings]).toEqual([1, []]);
  expect(await fetchDays()).toEqual({ fetched: 0, missing: 0, kept: 0 });
});

it('keeps no hour for a wind farm that it has learnt, and skips a damaged frame', async () => {
  const farm = fileOf(withWindFarm(paintStorms([]), TURIN));
  const { folder, log, fetchDays } = await service((timeMs) =>
    timeMs === at(300)
      ? farm.subarray(0, 5000)
      : (timeMs < at(40) || minutesOf(timeMs) % 60 === 0) && farm,
  );
  await fetchDays();
  expect([minutesIn(folder).at(-1), log.warnings]).toEqual([
    60,
    [expect.stringContaining('truncated')],
  ]);
});

it.each([
  [['2026-07-11', '2026-07-11'], /24 of 24\nFrames fetched: 18\. Missing: 270\. .*: 7\./, STORMY],
  [['11/07/2026', '2026-07-11'], /Give a date such as/, []],
  [['2026-07-12', '2026-07-11'], /last day is before the first/, []],
])('the command, for the days %j, says %s', async (days, words, kept) => {
  const { env, folder } = await service(oneStorm);
  const args = ['--import', 'tsx', 'server/src/cli/fetchDays.ts', ...days, folder, '--pause', '0'];
  const [failed, output] = await new Promise((resolve) =>
    execFile(process.execPath, args, { cwd: ROOT, env }, (error, stdout, stderr) =>
      resolve([error !== null, stderr + stdout]),
    ),
  );
  expect([output, failed, minutesIn(folder)]).toEqual([
    expect.stringMatching(words),
    kept.length === 0,
    kept,
  ]);
});
