import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { haversineKm, isInside, MINUTE_MS, toIso } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { ROOT } from '../../../scripts/expo.ts';
import { wallClock } from '../../src/clock.ts';
import { createDownload } from '../../src/feeds/live/download.ts';
import { serveAgencies } from '../support/agencies.ts';
import { deviceWith, getJson } from '../support/client.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import {
  at,
  down,
  LOOPS,
  meteoHubStation,
  SITES,
  stormAt,
  watching,
  weatherOn,
} from '../support/liveWeather.ts';
import { manualClock } from '../support/manualClock.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { geoTiffOf } from '../support/radarFiles.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';

const TOULON = { lat: 43.124, lon: 5.928 };

it(
  'serves an hour of live radar through an outage of each feed',
  { timeout: 600_000 },
  async () => {
    const clock = manualClock(at(8));
    const { env, faults, requests } = await serveAgencies(clock, weatherOn(clock));
    const setUp = await serveHere();
    const [passed, ahead] = [
      await deviceWith(setUp, [{ ...stormAt(at(-55)), radiusKm: 5 }]),
      await deviceWith(setUp, [{ ...stormAt(at(120)), radiusKm: 10 }]),
    ];
    await setUp.stop();
    const server = await serveHere({
      address: setUp.address,
      choice: { mode: 'live' },
      clock,
      env,
    });

    const cellIds = new Set();
    async function stateAt(minutes) {
      await clock.runTo(at(minutes), LOOPS);
      const [{ frames, unobserved }, { cells }, { stations }, { feeds }] = await Promise.all(
        ['frames', 'cells', 'stations', 'health'].map((route) => getJson(`${server.url}/${route}`)),
      );
      const observed = frames.filter(({ kind }) => kind === 'observed');
      const latestMs = Date.parse(observed.at(-1).time);
      expect(cells).toMatchObject([{ intensity: 3, speedKmh: expect.closeTo(24, -1) }]);
      expect(
        haversineKm({ lat: cells[0].centroidLat, lon: cells[0].centroidLon }, stormAt(latestMs)),
      ).toBeLessThan(1.5);
      cellIds.add(cells[0].id);
      return {
        latest: (latestMs - START_MS) / MINUTE_MS,
        frames: observed.length,
        seesToulon: !unobserved.some((polygon) => isInside(polygon, TOULON)),
        failing: feeds.filter(({ lastError }) => lastError).map(({ name }) => name),
        stations: stations.length,
      };
    }
    const well = { frames: 13, seesToulon: true, failing: [], stations: 2 };

    expect(await stateAt(8)).toEqual({ ...well, latest: 0 });
    expect(await stateAt(12.2)).toEqual({ ...well, latest: 0 });
    expect(await stateAt(13)).toEqual({ ...well, latest: 5 });

    faults.dpc = down;
    expect(await stateAt(21.9)).toEqual({ ...well, latest: 5, failing: ['Radar-DPC'] });
    expect(await stateAt(23)).toEqual({ ...well, latest: 10, failing: ['Radar-DPC'] });
    faults.opera = (response) => response.end('<html>Maintenance</html>');
    expect(await stateAt(38)).toEqual({
      ...well,
      latest: 25,
      seesToulon: false,
      failing: ['Radar-DPC', 'OPERA'],
    });

    Object.assign(faults, { dpc: null, opera: null, arpa: down, meteohub: down, esoh: down });
    expect(await stateAt(49)).toEqual({
      ...well,
      latest: 40,
      failing: ['Bric della Croce', 'Monte Settepani', 'MeteoHub', 'E-SOH'],
    });
    Object.assign(faults, { arpa: null, meteohub: null, esoh: null });
    expect(await stateAt(68)).toEqual({ ...well, latest: 60 });

    await server.allSent();
    expect([cellIds.size, server.pushesTo(passed).length, server.pushesTo(ahead).length]).toEqual([
      1, 0, 1,
    ]);
    expect(server.log.warnings.filter((line) => line.startsWith('Radar-DPC'))).toEqual([
      expect.stringContaining('HTTP 503'),
    ]);
    expect(requests.every(({ headers }) => headers['user-agent'].startsWith('StormAlert/'))).toBe(
      true,
    );
    const national = requests.filter(({ service }) => service === 'dpc');
    expect(
      national
        .filter(({ url }) => url.pathname.endsWith('.tif'))
        .slice(0, 3)
        .map(({ url }) => url.pathname.slice(-9, -4)),
    ).toEqual(['14-00', '13-55', '13-50']);
    expect(
      national.filter(({ atMs }) => atMs > at(23) && atMs <= at(38)).length,
    ).toBeLessThanOrEqual(8);
    expect((await getJson(`${server.url}/frames`)).credits).toContainEqual(
      expect.objectContaining({ name: 'Radar-DPC', licence: 'CC BY-SA 4.0' }),
    );
  },
);

it('with no feed reachable, says why, names the stand-in and serves no radar', async () => {
  const { env, faults } = await serveAgencies(wallClock, {});
  for (const service of ['dpc', 'opera', 'arpa', 'meteohub', 'esoh']) faults[service] = down;
  const server = await serveHere({ choice: { mode: 'live' }, env });
  await expect
    .poll(() => server.log.warnings.join('\n'))
    .toMatch(/Radar-DPC: 127\.0\.0\.1:\d+: HTTP 503[^]*--feed stand-in/);
  expect([
    (await getJson(`${server.url}/frames`)).frames,
    (await fetch(`${server.url}/health`)).status,
  ]).toEqual([[], 503]);
});

it('never mixes invented storms with live ones in one database', async () => {
  const standIn = await serveHere({ choice: { mode: 'stand-in' } });
  await standIn.stop();
  const { address } = standIn;
  const clock = manualClock(at(8));
  const { env, faults } = await serveAgencies(clock, weatherOn(clock));
  Object.assign(faults, { dpc: down, opera: down, arpa: down });
  const live = await serveHere({ address, choice: { mode: 'live' }, clock, env });
  expect((await getJson(`${live.url}/frames`)).frames).toEqual([]);

  await clock.runTo(at(8), LOOPS);
  await live.stop();
  await expect(serveHere({ address, choice: { mode: 'stand-in' } })).rejects.toThrow(
    'a live server’s',
  );
});

describe('the national composite', () => {
  it.each([
    ['half a file', (good) => good(at(5)).subarray(0, 50_000), 'truncated'],
    ['a web page', () => Buffer.from('<html></html>'), 'neither ODIM'],
    ['an old frame again', (good) => good(at(0)), 'repeats the frame'],
    [
      'an unknown grid',
      () => geoTiffOf(paintStorms([]), undefined, { ProjectedCSTypeGeoKey: 12345 }),
      'projection',
    ],
  ])('loses only the frame for which it sends %s', async (_, spoil, cause) => {
    const { national, log, advance } = await watching(at(8), ({ dpc }) => ({
      dpc: (timeMs) => (timeMs === at(5) ? spoil(dpc) : timeMs >= at(0) && dpc(timeMs)),
    }));
    for (const minutes of [0, 5, 1, 4, 1]) {
      advance(minutes);
      await national.poll();
    }
    expect([...national.pictures.keys()]).toEqual([at(0), at(10)]);
    expect(log.warnings).toEqual([expect.stringContaining(cause)]);
  });

  const frozenSince =
    (minutes) =>
    ({ dpc }) => ({ dpc: (timeMs) => dpc(Math.min(timeMs, at(minutes))) });

  it('never takes a frozen picture for a new one, however long it stays', async () => {
    const { national, advance } = await watching(at(8), frozenSince(0));
    await national.poll(1);
    advance(100);
    await national.poll(1);
    expect(national.newestMs).toBe(at(0));
    expect(national.health.status.lastError).toContain('repeats the frame');
  });

  it('dates a picture that froze before the start by its first showing', async () => {
    const { national, log } = await watching(at(8), frozenSince(-10));
    await national.poll(3);
    expect([...national.pictures.keys()]).toEqual([at(-10), at(-15), at(-20)]);
    expect(log.warnings).toEqual([expect.stringContaining('repeat')]);
  });

  it('times out when it hangs', async () => {
    const { national, faults } = await watching(at(8), undefined, {
      STORM_ALERT_FEED_TIMEOUT_SECONDS: '0.2',
    });
    faults.dpc = (response) => response.writeHead(200).write('{') || true;
    await national.poll(1);
    expect(national.health.status.lastError).toContain('no full reply in 0.2 s');
  });
});

it('stops reading a reply at the size limit', async () => {
  const { settings, faults } = await watching(at(8));
  faults.dpc = (response) => response.end(Buffer.alloc(65 * 2 ** 20));
  await expect(createDownload(settings)(settings.STORM_ALERT_DPC_URL)).rejects.toThrow(
    'larger than 64 MB',
  );
});

it('keeps each nearby station’s newest plausible reading', async () => {
  const data = [
    meteoHubStation('Torino', SITES.bric, [
      [at(-30), 290],
      [at(0), 296.55],
      [at(-60), 280],
      [at(3), 400],
      [at(5), 285, 0],
      [at(6), null],
      [at(120), 300],
    ]),
    meteoHubStation('Old', SITES.sett, [[at(-85), 290]]),
    meteoHubStation('Sion', { lat: 46.23, lon: 7.36 }, [[at(0), 290]]),
    { stat: 'odd' },
  ];
  const { stations } = await watching(at(8), () => ({ meteoHub: () => ({ data }) }));
  await Promise.all(stations.map((watch) => watch.poll()));
  expect(stations.flatMap(({ readings }) => readings)).toMatchObject([
    { name: 'Torino', tempC: 23.4, observedAt: toIso(at(0)) },
    { name: 'Nice', tempC: 26.4, observedAt: toIso(at(5)) },
  ]);
});

it('reads E-SOH’s single result, and asks only for our stations’ names', async () => {
  const { stations, requests } = await watching(at(8), ({ esoh }) => ({
    esoh: () => esoh().coverages[0],
  }));
  await stations[1].poll();
  expect(stations[1].readings).toMatchObject([{ name: 'Nice', tempC: 26.4 }]);
  const box = requests.at(-1).url.searchParams.get('bbox').split(',').map(Number);
  expect(box).toEqual([5.5, 42.8, 10.7, 46.7].map((degrees) => expect.closeTo(degrees, 0)));
});

describe.skipIf(!hasRealRadar)('with recorded replies (needs ../shared/radar)', () => {
  const recorded = (path) => readFileSync(`${REAL_RADAR}/${path}`);

  it('reads both national layouts and OPERA', async () => {
    const layouts = {
      [at(0)]: 'formats/dpc_vmi_2026layout_20250315T1300Z.tif',
      [at(-10)]: 'events/dpc-20250315-geotiff/vmi_20250315T1250Z.tif',
    };
    const { national, opera, log } = await watching(at(8), () => ({
      dpc: (timeMs) => layouts[timeMs] && recorded(layouts[timeMs]),
      opera: () => recorded('formats/opera_dbzh_coglayout_20240821T0400Z.tiff'),
    }));
    await Promise.all([national.poll(), opera.poll(1)]);
    expect([[...national.pictures.keys()], opera.newestMs, log.warnings]).toEqual([
      [at(0), at(-10)],
      at(0),
      [],
    ]);
  });

  it('reads MeteoHub’s two Genoa thermometers', async () => {
    const {
      stations: [meteoHub],
    } = await watching(Date.parse('2026-10-11T12:10Z'), () => ({
      meteoHub: () => recorded('stations/meteohub_liguria_20261011.json'),
    }));
    await meteoHub.poll();
    expect(meteoHub.readings).toMatchObject(
      Array(2).fill({ name: expect.stringContaining('Genova'), tempC: expect.closeTo(20, -1.2) }),
    );
  });
});

it('check-feeds prints each feed’s newest time, delay and peak, or its fault', async () => {
  const { env, faults } = await serveAgencies(wallClock, {
    ...weatherOn(wallClock),
    dpc: () => geoTiffOf(paintStorms([stormAt(START_MS)])),
  });
  faults.esoh = down;
  const [code, output] = await new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/cli/checkFeeds.ts'],
      { cwd: ROOT, env },
      (error, stdout) => resolve([error?.code, stdout]),
    ),
  );
  expect(output).toMatch(/^Radar-DPC +\d{4}-\S+, \d+\.\d min old, peak 5[12](\.5)? dBZ$/m);
  expect(output).toMatch(/^MeteoHub .* highest 23\.4 °C\nE-SOH +FAILED: .*HTTP 503$/m);
  expect(code).toBe(1);
});
