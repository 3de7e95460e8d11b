import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { toIso } from '@storm-alert/domain';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { NOON } from '../../../domain/tests/cells.ts';
import { Decoder } from '../../src/radar/decoder/decoder.ts';
import { GRID } from '../../src/radar/grid.ts';
import { DECODER_LIMITS } from '../../src/radar/limits.ts';
import { readRadarBytes } from '../../src/radar/readRadarFile.ts';
import { getJson } from '../support/client.ts';
import { damaged, damageTo } from '../support/damage.ts';
import {
  compositeIn,
  expectOneStorm,
  SITE,
  stormTiff,
  sweepOf,
  writeGroups,
} from '../support/oneStorm.ts';
import { scratchFolder } from '../support/scratch.ts';
import { startServerProcess } from '../support/serverProcess.ts';

const odim = async (object, groups) => readFileSync(await writeGroups(object, groups));

/** A strip in Zstandard, which has no check before unpacking: 65 kB of runs that make 2 GB. */
function bomb() {
  const run = (last) => Buffer.from([2 + last, 0, 16, 7]);
  const frame = Buffer.concat([
    Buffer.from([0x28, 0xb5, 0x2f, 0xfd, 0, 0x38]),
    ...Array(16_000).fill(run(0)),
    run(1),
  ]);
  return stormTiff({ compression: 50_000, rowsPerStrip: 121, pack: () => frame });
}

function decoderWith(limits) {
  const decoder = new Decoder({ ...DECODER_LIMITS, ...limits });
  onTestFinished(() => decoder.warm().child.kill('SIGKILL'));
  return decoder;
}

it('ends a file that eats memory outside the heap, and reads the one behind it', async () => {
  const decoder = decoderWith({ memoryMb: 200, seconds: 100 });
  const [bad, good] = [bomb(), stormTiff()].map((bytes) => decoder.run('readGeoTiff', bytes));
  await expect(bad).rejects.toThrow('more than the limit of 200 MB');
  expectOneStorm(await good);
});

it('ends a file that takes too long', async () => {
  const slow = await odim('PVOL', { where: SITE, dataset1: sweepOf() });
  await expect(decoderWith({ seconds: 0.005 }).run('readOdim', slow)).rejects.toThrow(
    'more than the limit of 0.005 s',
  );
  expectOneStorm(await decoderWith({}).run('readOdim', slow));
});

it('loses no file when its process is killed between two', async () => {
  const decoder = decoderWith({});
  await decoder.run('readGeoTiff', stormTiff());
  decoder.warm().child.kill('SIGKILL');
  expectOneStorm(await decoder.run('readGeoTiff', stormTiff()));
});

it('the command outlives such a file, and publishes the next', async () => {
  const folder = scratchFolder();
  const server = await startServerProcess(['--feed', folder]);
  onTestFinished(() => server.stop());
  writeFileSync(join(folder, '20260711T1155Z.tif'), bomb());
  writeFileSync(join(folder, '20260711T1200Z.tif'), stormTiff());
  await expect
    .poll(async () => (await getJson(`${server.url}/health`)).latestFrame)
    .toBe(toIso(NOON));
  expect(server.output().match(/Skipped.*/g)).toEqual([
    expect.stringMatching(/1155Z.tif": it needs more than the limit/),
  ]);
});

it.each([
  ['an LZW GeoTIFF', 100, () => stormTiff({ compression: 5 })],
  ['a tiled Deflate GeoTIFF', 100, () => stormTiff({ compression: 8, tile: 64, bigEndian: true })],
  [
    'a composite',
    15,
    ({ where, layer } = compositeIn('+proj=utm +zone=32 +datum=WGS84')) =>
      odim('COMP', { where, dataset1: { data1: layer() } }),
  ],
  ['a volume', 15, () => odim('PVOL', { where: SITE, dataset1: sweepOf() })],
])(
  'reads %s that is damaged at random or refuses it in one line, and still reads a good one',
  async (_, numRuns, write) => {
    const whole = await write();
    const read = (bytes) => readRadarBytes('20260711T1200Z', bytes);
    let refused = 0;
    await fc.assert(
      fc.asyncProperty(damageTo(whole.length), async (changes) => {
        const outcome = await read(damaged(whole, changes)).catch((error) => error);
        if (!(outcome instanceof Error)) return void expect(outcome.field.length).toBe(GRID.size);
        refused++;
        expect(outcome.message).toMatch(/^its? (?!ended its decoder)[^\n]{5,200}$/);
      }),
      { numRuns, endOnFailure: true },
    );
    expect(refused).toBeGreaterThan(numRuns / 5);
    expectOneStorm(await read(whole));
  },
);
