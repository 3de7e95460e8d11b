import { MINUTE_MS, slotOf, toIso } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { wallClock } from '../../src/clock.ts';
import { deviceWith, getJson } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { scratchFolder } from '../support/scratch.ts';

const STORM = [{ ...TURIN, radiusKm: 5, peakDbz: 50 }];
const YEAR = 525_600;

describe.each([
  ['a recording', Date.parse('2016-07-11T14:00Z')],
  ['today’s radar', slotOf(Date.now()) - 15 * MINUTE_MS],
])('in a folder of %s', (_, startMs) => {
  const at = (minutes) => startMs + minutes * MINUTE_MS;

  async function serve(options) {
    const server = await serveHere(options);
    const drop = (minutes, storms = []) => writeStormFrame(server.folder, at(minutes), storms);
    return {
      ...server,
      drop,
      async show(minutes, storms) {
        await drop(minutes, storms);
        await server.checked(at(minutes));
        await server.allSent();
      },
      async shown() {
        const { frames, serverTime } = await getJson(`${server.url}/frames`);
        const observed = frames.filter(({ kind }) => kind === 'observed').map(({ time }) => time);
        expect(Date.parse(serverTime) - Date.parse(observed.at(-1))).toBeLessThan(5 * MINUTE_MS);
        return observed.map((time) => (Date.parse(time) - startMs) / MINUTE_MS);
      },
    };
  }

  it('a file dated a year ahead erases nothing and blocks nothing, also after a restart', async () => {
    const server = await serve();
    const device = await deviceWith(server, [TURIN]);
    await server.show(0, STORM);
    await server.drop(YEAR);
    await expect
      .poll(() => server.log.warnings)
      .toEqual([expect.stringContaining(`dated ${toIso(at(YEAR))}, far ahead`)]);
    await server.show(5, STORM);
    expect(await device.alerts()).toHaveLength(1);
    await server.stop();

    const again = await serve({ address: server.address, folder: server.folder });
    await again.show(10, STORM);
    expect(await again.shown()).toEqual([0, 5, 10]);
    expect(await again.db.selectFrom('alerts').select('id').execute()).toHaveLength(1);
  });

  it('two files that agree do move the clock on', async () => {
    const server = await serve();
    await server.show(0);
    await server.drop(YEAR);
    await server.show(YEAR + 5);
    expect((await server.shown()).at(-1)).toBe(YEAR + 5);
  });

  it('a file dated hours ahead gives way to the next true one, which alerts', async () => {
    const server = await serve();
    const device = await deviceWith(server, [TURIN]);
    await server.show(0);
    await server.show(180);
    await server.show(5, STORM);
    expect([await server.shown(), server.pushesTo(device).length]).toEqual([[0, 5], 1]);
  });

  it('an old file does not turn the clock back', async () => {
    const server = await serve();
    await server.show(0);
    await server.drop(-YEAR);
    await server.show(5);
    await server.drop(-60);
    await expect
      .poll(() => server.log.warnings)
      .toEqual(Array(2).fill(expect.stringContaining('not newer')));
    expect(await server.shown()).toEqual([0, 5]);
  });

  it('a database that already holds a frame a year ahead takes the folder’s true ones', async () => {
    const before = await serve({ clock: { ...wallClock, now: () => at(YEAR) } });
    await before.show(YEAR);
    await before.stop();
    const { address, folder } = before;
    for (const minutes of [-5, 0]) await writeStormFrame(folder, at(minutes), []);
    const server = await serve({ address, folder });
    await server.show(5);
    expect(await server.shown()).toEqual([-5, 0, 5]);
  });

  it('a start on a fresh database passes over the stray file', async () => {
    const folder = scratchFolder();
    for (const minutes of [-5, 0, YEAR, 2 * YEAR]) await writeStormFrame(folder, at(minutes), []);
    expect(await (await serve({ folder })).shown()).toEqual([-5, 0]);
  });
});
