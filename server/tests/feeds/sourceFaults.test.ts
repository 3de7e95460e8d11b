import { MINUTE_MS } from '@storm-alert/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { compactTime } from '../../src/feeds/live/radarSource.ts';
import { decoder } from '../../src/radar/readRadarFile.ts';
import { timeInName } from '../../src/radar/stamp.ts';
import { at, down, watching } from '../support/liveWeather.ts';

const minutesOf = (watch) =>
  [...watch.pictures.keys()].map((timeMs) => (timeMs - at(0)) / MINUTE_MS).sort((a, b) => a - b);
const since =
  (minutes) =>
  ({ dpc }) => ({ dpc: (timeMs) => timeMs >= at(minutes) && dpc(timeMs) });

describe('Arpa’s listing', () => {
  const nameAt = (minutes, end = '02dBZ') =>
    `PAGZ41_C_PIEM_${compactTime(at(minutes)).replace('T', '')}${end}.h5`;

  async function listing(names, changes) {
    const watched = await watching(at(8), changes);
    watched.faults.arpa = (response, { pathname }) => {
      if (pathname.endsWith('/')) return response.end(names.join('\n'));
      return Promise.resolve(watched.weather.volume('bric', timeInName(pathname))).then((bytes) =>
        response.end(bytes),
      );
    };
    const downloads = () =>
      watched.requests.filter(({ url }) => url.pathname.endsWith('.h5')).length;
    return { ...watched, bric: watched.volumes[0], downloads };
  }

  it.each([120, 525_600])(
    'loses nothing to a file that is dated %d minutes ahead',
    async (minutes) => {
      const names = [nameAt(0), nameAt(5), nameAt(minutes)];
      const { bric, log, advance, downloads } = await listing(names);
      await bric.poll();
      advance(5);
      names.push(nameAt(10));
      await bric.poll();
      expect([minutesOf(bric), downloads(), bric.health.status.lastError]).toEqual([
        [0, 5, 10],
        4,
        null,
      ]);
      expect(log.warnings).toEqual([expect.stringContaining('dated in the future')]);
    },
  );

  it('takes the time from the file, should the names be in local time', async () => {
    const { bric, log } = await listing([nameAt(120), nameAt(125)], ({ volume }) => ({
      volume: (radar, timeMs) => volume(radar, timeMs - 120 * MINUTE_MS),
    }));
    await bric.poll();
    expect([minutesOf(bric), log.warnings]).toEqual([[0, 5], []]);
  });

  it('takes one scan once, under whichever name comes first', async () => {
    const names = [nameAt(5, '02')];
    const { bric, log, downloads } = await listing(names);
    await bric.poll();
    names.push(nameAt(5, '03dBZ'));
    await bric.poll();
    expect([minutesOf(bric), downloads(), log.warnings]).toEqual([[5], 1, []]);
  });

  it('is still reported when one scan keeps coming under new times', async () => {
    const names = [nameAt(5)];
    const { bric, log, advance } = await listing(names, ({ volume }) => ({
      volume: (radar) => volume(radar, at(5)),
    }));
    await bric.poll();
    advance(20);
    names.push(nameAt(25));
    await bric.poll();
    expect([minutesOf(bric), log.warnings]).toEqual([
      [5],
      [expect.stringContaining('nothing newer')],
    ]);
  });
});

describe('the national composite', () => {
  it('is fetched though its newest frame is said to be in the future', async () => {
    const { national, faults } = await watching(at(8), since(-5));
    faults.dpc = (response, url) =>
      url.search === '?type=VMI' &&
      response.end(JSON.stringify({ lastProducts: [{ time: at(120) }] }));
    await national.poll();
    expect(minutesOf(national)).toEqual([-5, 0]);
  });

  it('passes no old frame off as new when it alone says that our clock is behind', async () => {
    const { national, delaysMs } = await watching(at(8));
    delaysMs.dpc = -60 * MINUTE_MS;
    await national.poll();
    expect([minutesOf(national), national.health.status.lastError]).toEqual([
      [],
      expect.stringContaining('dated in the future'),
    ]);
  });

  it('leaves an older frame whose download failed as a gap', async () => {
    const { national, faults, requests, log } = await watching(at(8), since(-20));
    const failing = ['13-50.tif', '13-40.tif'];
    faults.dpc = (response, { pathname }) =>
      failing.some((end) => pathname.endsWith(end)) && down(response);
    await national.poll();
    await national.poll();
    expect(minutesOf(national)).toEqual([-15, -5, 0]);
    expect(requests.filter(({ url }) => url.pathname.endsWith('13-40.tif'))).toHaveLength(1);
    expect(log.warnings).toEqual([expect.stringContaining('HTTP 503')]);
  });

  it.each([
    ['stays damaged is decoded once', Infinity, [0], 1],
    ['is mended is taken', 2, [0, 5], 2],
  ])('whose file %s', async (_, mendedAt, minutes, decodings) => {
    let polls = 0;
    const { national, requests, advance } = await watching(at(8), ({ dpc }) => ({
      dpc: (timeMs) =>
        timeMs >= at(0) &&
        dpc(timeMs).subarray(0, timeMs === at(5) && polls < mendedAt ? 50_000 : undefined),
    }));
    await national.poll();
    advance(5);
    const run = vi.spyOn(decoder, 'run');
    onTestFinished(() => run.mockRestore());
    for (; polls < 8; polls++) await national.poll();
    expect([minutesOf(national), run.mock.calls.length]).toEqual([minutes, decodings]);
    expect(requests.filter(({ url }) => url.pathname.endsWith('14-05.tif'))).toHaveLength(3);
  });
});
