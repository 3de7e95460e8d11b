// What a new leader makes of the run that it finds in the store.
import { gunzipSync } from 'node:zlib';

import { chanceAt, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { Pipeline } from '../../src/runs/pipeline.ts';
import { jsonOf, keyOf, latestOf } from '../../src/runs/run.ts';
import { loadStored } from '../../src/runs/stored.ts';
import { openStore } from '../../src/store/openStore.ts';
import { saveRun } from '../../src/store/runs.ts';
import { getJson } from '../support/client.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import { paintStorms, withWindFarm } from '../support/paintStorms.ts';
import { writeFieldFrame } from '../support/radarFiles.ts';
import { recordingLog, scratchFolder } from '../support/scratch.ts';

const FARM = offsetByKm(TURIN, 60, -80);
const at = (minutes) => START_MS + minutes * MINUTE_MS;

/** Two storms that go east at 36 km/h, and a wind farm. */
function frameAt(minutes) {
  const storms = [0, 40].map((northKm) => ({
    ...offsetByKm(TURIN, -20 + 0.6 * minutes, northKm),
    radiusKm: 5,
    peakDbz: 50,
  }));
  return { timeMs: at(minutes), field: withWindFarm(paintStorms(storms), FARM) };
}
const PAST = [-35, -30, -25, -20, -15, -10, -5, 0].map(frameAt);
const stored = await new Pipeline('replay').add(PAST);

const cellsOf = ({ run, parts }) => jsonOf(parts.get(latestOf(run).cells)).cells;
const idsOf = (publication) =>
  cellsOf(publication)
    .map(({ id }) => id)
    .sort();

/** Stores the run, and again after a change that may return the text to store. Then resumes. */
async function resumeAfter(change) {
  const { db } = await openStore({ folder: scratchFolder() });
  onTestFinished(() => db.destroy());
  const [run, parts] = [structuredClone(stored.run), new Map(stored.parts)];
  await saveRun(db, JSON.stringify(run), new Map([['earlier', NOISE]]), () => []);
  const text = change(run, parts);
  await saveRun(db, typeof text === 'string' ? text : JSON.stringify(run), parts, () => []);
  const [pipeline, log] = [new Pipeline('replay'), recordingLog()];
  const resumed = await pipeline.resume(await loadStored(db, 'replay'), log);
  return { db, pipeline, log, resumed };
}

const NOISE = Buffer.from('noise');
function setTracker(run, parts, state) {
  const bytes = Buffer.from(JSON.stringify(state));
  parts.set((run.tracker = keyOf(bytes)), bytes);
}

const DAMAGE = {
  nothing: () => undefined,
  'a run of an unknown version': (run) => (run.version = 99),
  'a run that is not JSON': () => '{"mo',
  'damaged planes': (run, parts) => parts.set(run.chance, NOISE),
  'a damaged field': (run, parts) => parts.set(run.observed[1].field, NOISE),
  'a damaged tracker state': (run, parts) => parts.set(run.tracker, NOISE),
  'a tracker state of an unknown version': (run, parts) => setTracker(run, parts, { version: 99 }),
};

it.each(Object.keys(DAMAGE))('carries on, with the same cells, after %s', async (damage) => {
  const { db, pipeline, log } = await resumeAfter(DAMAGE[damage]);
  const next = await pipeline.add([frameAt(5)]);
  expect(log.warnings).toEqual(
    damage === 'nothing' ? [] : [expect.stringContaining('is rebuilt from')],
  );
  expect([idsOf(next).length, idsOf(next)]).toEqual([2, idsOf(stored)]);
  expect(next.run.observed[0].timeMs).toBe(at(-35));
  await saveRun(db, JSON.stringify(next.run), next.parts, () => []);
  expect((await loadStored(db, 'replay')).run).toEqual(next.run);
});

it.each([
  ['0.1', undefined, 1, ({ sightings, ...cell }) => ({ ...cell, looks: sightings })],
  ['0.2', 1, 2, (cell) => cell],
])(
  'gives release %s’s run its planes at once, and keeps its cells and their motion',
  async (_, version, trackerVersion, asStored) => {
    const { pipeline, log, resumed } = await resumeAfter((run, parts) => {
      const cells = jsonOf(parts.get(run.tracker)).cells.map(asStored);
      setTracker(run, parts, { version: trackerVersion, cells });
      for (const frame of [...run.observed, ...run.forecast]) frame.tile = 'a tile';
      Object.assign(run, {
        version,
        chance: undefined,
        fixedEcho: undefined,
        removedEcho: undefined,
      });
    });
    expect([log.warnings, resumed.run.observed]).toEqual([[], stored.run.observed]);
    expect(
      chanceAt(gunzipSync(resumed.parts.get(resumed.run.chance)), TURIN).by[11],
    ).toBeGreaterThan(0.3);
    const storms = cellsOf(await pipeline.add([frameAt(30)])).filter(({ maxDbz }) => maxDbz < 55);
    expect(storms.map(({ id }) => id).sort()).toEqual(idsOf(stored));
    expect(storms[0].speedKmh).toBeCloseTo(36, -1);
  },
);

it('leaves a frame that comes late as a gap', async () => {
  const { pipeline } = await resumeAfter(DAMAGE.nothing);
  await pipeline.add([frameAt(10)]);
  expect(await pipeline.add([frameAt(5)])).toBeUndefined();
  const { run } = await pipeline.add([frameAt(5), frameAt(15)]);
  expect(run.observed.slice(-3).map(({ timeMs }) => timeMs)).toEqual([0, 10, 15].map(at));
});

it('another server knows the wind farm a fortnight later, and /health says what it removes', async () => {
  const folder = scratchFolder();
  for (const { timeMs, field } of PAST) await writeFieldFrame(folder, timeMs, field);
  const first = await serveHere({ folder });
  await first.stop();
  const second = await serveHere({ address: first.address });
  await writeFieldFrame(second.folder, at(14 * 1440), withWindFarm(paintStorms([]), FARM));
  await second.checked(at(14 * 1440));
  expect((await getJson(`${second.url}/cells`)).cells).toEqual([]);
  expect((await getJson(`${second.url}/health`)).removedEcho.fixedKm2).toBeCloseTo(13, -0.7);
});
