import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE_MS, toIso } from '@storm-alert/domain';
import { expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { Archive } from '../../src/feeds/archive.ts';
import { standInField } from '../../src/feeds/standIn/weather.ts';
import { UNOBSERVED } from '../../src/radar/field.ts';
import { readRadarFile } from '../../src/radar/readRadarFile.ts';
import { timeInName } from '../../src/radar/stamp.ts';
import { getJson } from '../support/client.ts';
import { at } from '../support/liveWeather.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { recordingLog, scratchFolder } from '../support/scratch.ts';
import { startServerProcess } from '../support/serverProcess.ts';

const STORM = [{ ...TURIN, radiusKm: 5, peakDbz: 50 }];
const frame = (minutes, storms = []) => ({ timeMs: at(minutes), field: paintStorms(storms) });
const minutesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.startsWith('storm-alert_'))
    .map((name) => (timeInName(name) - at(0)) / MINUTE_MS);

function archiveIn(folder = scratchFolder(), mostBytes = 1e9) {
  const log = recordingLog();
  return { folder, log, archive: new Archive({ folder, mostBytes }, { mode: 'live' }, log) };
}

it.each([
  ['a strong storm', STORM, [-60, -30, 0, 30, 60]],
  ['rain', [{ ...STORM[0], peakDbz: 43 }], []],
  ['a storm far from the coverage', [{ ...STORM[0], lat: 47.2 }], []],
])('for %s keeps the frames at %j', async (_, storms, kept) => {
  const { archive, folder } = archiveIn();
  for (const minutes of [-90, -65, -60, -30, 0, 30, 60, 65, 90])
    await archive.add([frame(minutes, minutes === 0 ? storms : [])]);
  expect(minutesIn(folder)).toEqual(kept);
});

it('keeps a frame exactly as it was', async () => {
  const { archive, folder } = archiveIn();
  const past = { timeMs: at(-45), field: standInField(at(-45)).fill(UNOBSERVED, 0, 50_000) };
  await archive.add([past, frame(0, STORM)]);
  const { timeMs, field } = await readRadarFile(join(folder, readdirSync(folder)[0]));
  expect([timeMs, Buffer.compare(field, past.field)]).toEqual([past.timeMs, 0]);
});

it('reads a file of release 0.2’s archive whole', async () => {
  const { timeMs, field } = await readRadarFile(
    join(import.meta.dirname, '../fixtures/archive-0.2.h5'),
  );
  const written = paintStorms(STORM).fill(UNOBSERVED, 0, 50_000);
  expect([timeMs, Buffer.compare(field, written)]).toEqual([at(0), 0]);
});

it('stays within its size by deleting its own oldest files, also after a restart', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, '20100101T0000Z.h5'), Buffer.alloc(200_000));
  for (const minutes of [
    [0, 5, 10, 15],
    [20, 25, 30],
  ])
    await archiveIn(folder, 30_000).archive.add(minutes.map((minute) => frame(minute, STORM)));
  const bytes = readdirSync(folder).reduce(
    (sum, name) => sum + statSync(join(folder, name)).size,
    0,
  );
  expect(minutesIn(folder)).toEqual([20, 25, 30]);
  expect(bytes - 200_000).toBeLessThanOrEqual(30_000);
  expect(bytes - 200_000).toBeGreaterThan(15_000);
});

it('says once that it cannot write, and catches up when it can', async () => {
  const { archive, folder, log } = archiveIn();
  rmSync(folder, { recursive: true });
  for (const minutes of [0, 5]) await archive.add([frame(minutes, STORM)]);
  mkdirSync(folder);
  await archive.add([frame(10)]);
  expect([minutesIn(folder), log.warnings]).toEqual([
    [0, 5, 10],
    [expect.stringContaining('cannot be written')],
  ]);
});

it('--archive keeps the hour before a storm across a restart, and --feed plays it back', async () => {
  const [folder, data, archive] = [
    scratchFolder(),
    scratchFolder(),
    join(scratchFolder(), 'storm days'),
  ];
  const start = async (args) => {
    const server = await startServerProcess(args);
    onTestFinished(() => server.stop());
    return server;
  };
  const args = ['--feed', folder, '--data', data, '--archive', archive];
  for (const minutes of [-10, -5]) await writeStormFrame(folder, at(minutes), []);
  await (await start(args)).stop();
  expect(minutesIn(archive)).toEqual([]);
  const server = await start(args);
  await writeStormFrame(folder, at(0), STORM);
  await expect.poll(() => minutesIn(archive)).toEqual([-10, -5, 0]);

  const { cells } = await getJson(`${(await start(['--feed', archive])).url}/cells`);
  expect(cells).toMatchObject([{ frameTime: toIso(at(0)), intensity: 3 }]);
  expect(cells[0].polygon).toEqual((await getJson(`${server.url}/cells`)).cells[0].polygon);
});
