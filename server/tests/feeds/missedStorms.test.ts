// A strong storm near a home, and each way in which the live feeds might leave it untold.
import { isInside, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { serveAgencies } from '../support/agencies.ts';
import { deviceWith, getJson } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { at, down, LOOPS, stormAt, weatherOn } from '../support/liveWeather.ts';
import { manualClock } from '../support/manualClock.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { geoTiffOf } from '../support/radarFiles.ts';

const HOME = offsetByKm(stormAt(at(10)), 3, 6);
const NICE = { lat: 43.7, lon: 7.26 };
const DRY_SKY = geoTiffOf(paintStorms([]));

/** The services, with frames from 13:55 on. OPERA sees nothing, and the storm starts at `stormFrom`. */
async function agenciesAt(
  minutes,
  { stormFrom = -5, elevations, rangeKm = 170, national = true } = {},
) {
  const clock = manualClock(at(minutes));
  const weather = weatherOn(clock);
  const has = (timeMs) => timeMs >= at(-5);
  const agencies = await serveAgencies(clock, {
    dpc: (timeMs) =>
      has(timeMs) && (national && timeMs >= at(stormFrom) ? weather.dpc(timeMs) : DRY_SKY),
    opera: (timeMs) => (has(timeMs) ? DRY_SKY : 404),
    volume: (radar, timeMs) =>
      elevations && has(timeMs) ? weather.volume(radar, timeMs, { elevations, rangeKm }) : 404,
  });
  const wall = { errorMs: 0, now: () => clock.now() + wall.errorMs, sleep: clock.sleep };
  let address;
  return {
    ...agencies,
    wall,
    async start() {
      const server = await serveHere({
        address,
        choice: { mode: 'live' },
        clock: wall,
        env: agencies.env,
      });
      address = server.address;
      await clock.runTo(clock.now(), LOOPS);
      const home = await deviceWith(server, [{ ...HOME, radiusKm: 10 }]);
      async function stateAt(minutes) {
        await clock.runTo(at(minutes), LOOPS);
        await server.allSent();
        const { frames, unobserved = [] } = await getJson(`${server.url}/frames`);
        const health = await fetch(`${server.url}/health`);
        const sees = (point) =>
          frames.length > 0 && !unobserved.some((polygon) => isInside(polygon, point));
        const { latestFrame, coverageSeen, clockWarning } = await health.json();
        return {
          latest: (Date.parse(latestFrame) - at(0)) / MINUTE_MS,
          pushes: server.pushesTo(home).length,
          seesHome: sees(HOME),
          seesNice: sees(NICE),
          health: health.status,
          coverageSeen,
          clockWarning,
        };
      }
      return { ...server, stateAt };
    },
  };
}

it.each([
  ['two sweeps, there is an alert', [1.2, 2.5], 1],
  ['one sweep, it is taken for clutter', [1.2], 0],
])('when the composite is dry and a volume has the storm in %s', async (_, elevations, pushes) => {
  const server = await (await agenciesAt(8, { national: false, elevations })).start();
  expect(await server.stateAt(13)).toMatchObject({
    latest: 5,
    pushes,
    health: 200,
    coverageSeen: 1,
  });
});

it('with OPERA alone, Italy is not observed and the server is not healthy', async () => {
  const agencies = await agenciesAt(8, { stormFrom: 5 });
  const server = await agencies.start();
  expect(await server.stateAt(8)).toMatchObject({ latest: 0, seesHome: true, health: 200 });
  agencies.faults.dpc = down;
  expect(await server.stateAt(18)).toMatchObject({
    latest: 5,
    pushes: 0,
    seesHome: false,
    seesNice: true,
    health: 503,
    coverageSeen: expect.closeTo(0.2, 1),
  });
  agencies.faults.dpc = null;
  expect(await server.stateAt(21)).toMatchObject({
    latest: 10,
    pushes: 1,
    seesHome: true,
    health: 200,
  });
});

describe('with Arpa down, a national composite', () => {
  async function lateBy(minutes) {
    const agencies = await agenciesAt(8, { stormFrom: 5 });
    const server = await agencies.start();
    agencies.delaysMs.dpc = minutes * MINUTE_MS;
    return server;
  }

  it('that is 13.5 minutes late is used as soon as it comes', async () => {
    const server = await lateBy(13.5);
    expect(await server.stateAt(18.4)).toMatchObject({ latest: 0, pushes: 0 });
    for (const latest of [5, 10, 15])
      expect(await server.stateAt(latest + 14)).toMatchObject({
        latest,
        pushes: 1,
        seesHome: true,
        health: 200,
      });
  });

  it('that is 21 minutes late is waited for, once its delay is known', async () => {
    const server = await lateBy(21);
    expect(await server.stateAt(23)).toMatchObject({ latest: 5, seesHome: false, seesNice: true });
    expect(await server.stateAt(32)).toMatchObject({ latest: 10, pushes: 1, seesHome: true });
  });

  it('that has stopped does not keep France waiting for long', async () => {
    const server = await lateBy(600);
    expect(await server.stateAt(22.6)).toMatchObject({
      latest: 5,
      seesHome: false,
      seesNice: true,
    });
    expect(await server.stateAt(37.6)).toMatchObject({ latest: 25, seesNice: true });
  });
});

it('does not wait for a late composite while the volumes see as much', async () => {
  const agencies = await agenciesAt(8, { elevations: [1.2] });
  const server = await agencies.start();
  agencies.delaysMs.dpc = 13.5 * MINUTE_MS;
  expect(await server.stateAt(17.6)).toMatchObject({ latest: 5, pushes: 1, seesHome: true });
});

it('takes a composite whose downloads all answer 500 as down, and alerts from the volumes', async () => {
  const agencies = await agenciesAt(8, { national: false, elevations: [1.2], rangeKm: 100 });
  const server = await agencies.start();
  agencies.faults.dpc = (response, { pathname }) =>
    pathname.endsWith('downloadProduct') &&
    response.writeHead(500).end('{"error":"Internal error"}');
  expect(await server.stateAt(17.6)).toMatchObject({ latest: 5, pushes: 1 });
  expect(server.log.warnings).toContainEqual(expect.stringMatching(/^Radar-DPC.*1405.*HTTP 500/));
  const polls = agencies.requests.filter(
    ({ url, atMs }) => url.search === '?type=VMI' && atMs > at(13),
  );
  expect(polls.length).toBeLessThanOrEqual(3);
});

it.each([
  ['behind', -60, expect.stringContaining('clock may be wrong')],
  ['ahead', 60, null],
])(
  'is unhealthy while its clock is an hour %s, and alerts once it is set right',
  async (_, minutes, clockWarning) => {
    const agencies = await agenciesAt(8, { stormFrom: 5 });
    agencies.wall.errorMs = minutes * MINUTE_MS;
    const server = await agencies.start();
    expect(await server.stateAt(10)).toMatchObject({ pushes: 0, health: 503, clockWarning });
    agencies.wall.errorMs = 0;
    expect(await server.stateAt(18)).toMatchObject({
      latest: 10,
      pushes: 1,
      health: 200,
      clockWarning: null,
    });
  },
);
