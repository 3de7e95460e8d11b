import { appendFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { isInCoverage, MINUTE_MS, SLOT_MS, toIso } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { wallClock } from '../../src/clock.ts';
import { standInField } from '../../src/feeds/standIn/weather.ts';
import { analyse } from '../../src/nowcast/nowcast.ts';
import { deviceWith, getJson } from '../support/client.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';
import { scratchFolder } from '../support/scratch.ts';

const STORM = [{ ...TURIN, radiusKm: 5, peakDbz: 50 }];
const at = (minutes) => START_MS + minutes * MINUTE_MS;
const observedMinutes = async ({ url }) =>
  (await getJson(`${url}/frames`)).frames
    .filter(({ kind }) => kind === 'observed')
    .map(({ time }) => (Date.parse(time) - START_MS) / MINUTE_MS);

describe('a folder', () => {
  it('starts on its last hour up to --until, with gaps left as they are', async () => {
    const folder = scratchFolder();
    for (const minutes of [-70, -60, -20, -5, 0, 5])
      await writeStormFrame(folder, at(minutes), STORM);
    const server = await serveHere({ choice: { mode: 'replay', folder, untilMs: START_MS } });
    expect(await observedMinutes(server)).toEqual([-60, -20, -5, 0]);
    expect(Date.parse((await getJson(`${server.url}/frames`)).serverTime)).toBeCloseTo(
      START_MS,
      -5.5,
    );
  });

  it('refuses a file from the future, at start or later, and takes the next true one', async () => {
    const folder = scratchFolder();
    for (const minutes of [-5, 180]) await writeStormFrame(folder, at(minutes), []);
    const server = await serveHere({ folder, clock: { ...wallClock, now: () => at(0) } });
    await writeStormFrame(folder, at(525_600), []);
    await expect
      .poll(() => server.log.warnings)
      .toEqual(Array(2).fill(expect.stringContaining('dated in the future')));
    expect((await getJson(`${server.url}/health`)).clockWarning).toContain('may be wrong');
    await server.publish(5, []);
    expect(await observedMinutes(server)).toEqual([-5, 5]);
  });

  it('logs one line for each bad or old file, leaves it there, and takes the next good one', async () => {
    const server = await serveHere();
    await server.publish(0, STORM);
    const later = readFileSync(await writeStormFrame(scratchFolder(), at(10), STORM));
    writeFileSync(join(server.folder, 'empty.h5'), '');
    writeFileSync(join(server.folder, 'notes.txt'), 'hello');
    writeFileSync(join(server.folder, 'copying.h5'), later.subarray(0, 5000));
    await writeStormFrame(server.folder, at(-5), STORM);
    await expect.poll(() => server.log.warnings).toHaveLength(4);
    await server.publish(5, STORM);
    appendFileSync(join(server.folder, 'copying.h5'), later.subarray(5000));
    await server.checked(at(10));

    expect(server.log.warnings.sort()).toEqual([
      `Skipped "20260711T1355Z.h5": it is not newer than ${toIso(START_MS)}.`,
      'Skipped "copying.h5": it is truncated.',
      'Skipped "empty.h5": it is empty.',
      'Skipped "notes.txt": it is neither ODIM HDF5 nor GeoTIFF.',
    ]);
    expect([await observedMinutes(server), readdirSync(server.folder).length]).toEqual([
      [0, 5, 10],
      6,
    ]);
  });
});

describe.skipIf(!hasRealRadar)(
  'played frame by frame, recorded radar (needs ../shared/radar)',
  () => {
    async function play(event, until, places) {
      const setUp = await serveHere();
      const devices = [];
      for (const place of places) devices.push(await deviceWith(setUp, [place]));
      await setUp.stop();
      const untilMs = Date.parse(until);
      const server = await serveHere({
        address: setUp.address,
        choice: {
          mode: 'replay',
          folder: `${REAL_RADAR}/events/${event}`,
          untilMs,
          paceSeconds: 0.001,
        },
      });
      await server.checked(untilMs);
      await server.allSent();
      return devices.map((device) => server.pushesTo(device).map(({ alert }) => alert));
    }

    it('warns Biella before the storm gets there, once for each cell, and not Genoa', async () => {
      const [biella, genoa] = await play('mch-20160711', '2016-07-11T21:45Z', [
        { lat: 45.566, lon: 8.054 },
        { lat: 44.4048, lon: 8.9444 },
      ]);
      expect(new Set(biella.map(({ cellId }) => cellId)).size).toBe(biella.length);
      expect(biella[0].etaMinutes).toBeGreaterThanOrEqual(30);
      expect(genoa).toEqual([]);
    });
  },
);

describe('the stand-in', () => {
  it('has an hour of history and stations from its first reply', async () => {
    const { url } = await serveHere({ choice: { mode: 'stand-in' } });
    const { mode, frames } = await getJson(`${url}/frames`);
    expect([mode, frames.length]).toEqual(['stand-in', 25]);
    expect((await getJson(`${url}/stations`)).stations.length).toBeGreaterThan(100);
  });

  it('has storms of all four levels in the coverage at any time, which grow, split and die', () => {
    const frames = Array.from({ length: 48 }, (_, i) => START_MS + i * SLOT_MS).map((timeMs) => ({
      timeMs,
      field: standInField(timeMs),
    }));
    const analyses = [];
    for (const index of frames.keys())
      analyses.push(analyse(frames.slice(0, index + 1), analyses.at(-1)?.tracker ?? null));
    for (const { cells } of analyses) {
      const inside = cells.filter((cell) =>
        isInCoverage({ lat: cell.centroidLat, lon: cell.centroidLon }),
      );
      expect(new Set(inside.map(({ intensity }) => intensity))).toEqual(new Set([1, 2, 3, 4]));
    }
    expect(new Set(analyses.flatMap(({ cells }) => cells.map(({ trend }) => trend))).size).toBe(4);
    expect(
      analyses.some(({ cells, ancestry }) =>
        cells.some(({ id, trend, intensity }) => trend === 'new' && intensity > 2 && ancestry[id]),
      ),
    ).toBe(true);
    expect(
      analyses[0].cells.filter(({ id }) => analyses.at(-1).cells.some((cell) => cell.id === id)),
    ).toEqual([]);
  });
});
