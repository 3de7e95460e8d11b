import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  chanceAt,
  contoursSchema,
  FRAME_TILE,
  framesReplySchema,
  haversineKm,
  INTENSITY_COLOUR,
  isInside,
  mercator,
  offsetByKm,
  UNOBSERVED_SHADE,
  unpackArea,
  zonesSchema,
} from '@storm-alert/domain';
import { PNG } from 'pngjs';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { wallClock } from '../../src/clock.ts';
import { UNOBSERVED } from '../../src/radar/field.ts';
import { colOf, GRID } from '../../src/radar/grid.ts';
import { DATABASE_FILE } from '../../src/store/sqlite.ts';
import { frameTileUrl, getJson } from '../support/client.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { writeFieldFrame } from '../support/radarFiles.ts';
import { scratchFolder } from '../support/scratch.ts';
import { onEachStore } from '../support/stores.ts';

const stormAt = (minutes) => [{ ...offsetByKm(TURIN, minutes * 0.8, 0), radiusKm: 6, peakDbz: 52 }];
const TOULON = { lat: 43.12, lon: 5.93 };
const bytesOf = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function colourAt(url, template, { lat, lon }, z) {
  const [x, y] = [mercator.x(lon), mercator.y(lat)].map((share) => share * 2 ** z);
  const { data, width } = PNG.sync.read(
    await bytesOf(url + template.replace('{z}/{x}/{y}', [z, x, y].map(Math.floor).join('/'))),
  );
  const at = 4 * (Math.floor((y % 1) * width) * width + Math.floor((x % 1) * width));
  return data[at + 3] === 0 ? 'clear' : `#${data.toString('hex', at, at + 3).toUpperCase()}`;
}

it('draws storm, dry and unobserved ground differently at every zoom, and outlines the last', async () => {
  const server = await serveHere();
  await writeFieldFrame(
    server.folder,
    START_MS,
    paintStorms(stormAt(0)).map((code, i) => (i % GRID.width < colOf(6.5) ? UNOBSERVED : code)),
  );
  await server.checked(START_MS);
  const { frames, unobserved } = framesReplySchema.parse(await getJson(`${server.url}/frames`));
  for (const z of [4, FRAME_TILE.z, 6, 7, 8]) {
    const points = [TURIN, { lat: 44.4, lon: 8.9 }, TOULON, { lat: 41.9, lon: 12.5 }];
    const colours = await Promise.all(
      points.map((point) => colourAt(server.url, frames[0].tileUrlTemplate, point, z)),
    );
    expect(colours).toEqual([
      INTENSITY_COLOUR[3],
      'clear',
      UNOBSERVED_SHADE.colour,
      UNOBSERVED_SHADE.colour,
    ]);
  }
  expect(
    [TOULON, TURIN].map((point) => unobserved.some((polygon) => isInside(polygon, point))),
  ).toEqual([true, false]);
});

it('serves cells for any listed time, with cache headers that keep forecast and observation apart', async () => {
  const server = await serveHere();
  for (const minutes of [-5, 0]) await server.publish(minutes, stormAt(minutes));
  const cellsAt = async (query) => {
    const response = await fetch(`${server.url}/cells${query}`);
    const { cells, code } = await response.json();
    const km =
      cells &&
      Math.round(haversineKm(TURIN, { lat: cells[0].centroidLat, lon: cells[0].centroidLon }));
    return [response.status, km ?? code, response.headers.get('cache-control')];
  };
  expect(await cellsAt('')).toEqual([200, 0, 'public, max-age=0, s-maxage=5']);
  const [{ cellsUrl }] = (await getJson(`${server.url}/frames`)).frames;
  expect(await cellsAt(cellsUrl.slice('/cells'.length))).toEqual([
    200,
    4,
    'public, max-age=0, s-maxage=3600',
  ]);
  // Only an address that names the cells' bytes may be kept for long.
  for (const query of ['?time=2026-07-11T15:55:00+02:00', '?time=2026-07-11T13:55Z&v=other'])
    expect(await cellsAt(query)).toEqual([200, 4, 'public, max-age=0, s-maxage=5']);
  expect(await cellsAt('?time=2026-07-11T14:30Z')).toEqual([200, 24, 'no-store']);
  expect(await cellsAt('?time=2026-07-11T13:50:00Z')).toEqual([404, 'not_found', 'no-store']);
  expect(await cellsAt('?time=noon')).toEqual([400, 'invalid_field', 'no-store']);
});

it('serves each frame’s rain and contours, and JSON gzipped only to those who take it', async () => {
  const server = await serveHere();
  await server.publish(0, stormAt(0));
  const { frames } = framesReplySchema.parse(await getJson(`${server.url}/frames`));
  for (const { smooth } of [frames[0], frames.at(-1)]) {
    expect(
      PNG.sync
        .read(await bytesOf(server.url + smooth.rainUrl))
        .data.some((byte, i) => i % 4 === 3 && byte > 0),
    ).toBe(true);
    const { levels } = contoursSchema.parse(await getJson(server.url + smooth.contoursUrl));
    expect(levels.map((area) => area.length)).toEqual([1, 1, 1, 0]);
  }
  for (const path of [frames[0].smooth.contoursUrl, '/cells', `/cells?time=${frames[3].time}`]) {
    const answers = [];
    for (const accepted of ['br, gzip', 'identity', 'gzip;q=0, br']) {
      const reply = await fetch(server.url + path, { headers: { 'accept-encoding': accepted } });
      answers.push([reply.headers.get('content-encoding'), await reply.json()]);
    }
    expect(answers).toEqual(['gzip', null, null].map((encoding) => [encoding, answers[0][1]]));
  }
  const statusOf = async (path) => (await fetch(server.url + path)).status;
  expect(await statusOf('/radar/0123456789abcdef0123/contours.json')).toBe(404);
  expect(await statusOf(frames[0].smooth.rainUrl.replace('observed', 'other'))).toBe(400);
});

it('lists the latest frame’s planes of chance and their zones, and keeps them for one more cycle', async () => {
  const server = await serveHere();
  for (const minutes of [-5, 0]) await server.publish(minutes, stormAt(minutes));
  const listing = async () => framesReplySchema.parse(await getJson(`${server.url}/frames`));
  const { chanceUrl, zonesUrl, frames } = await listing();
  await server.publish(5, stormAt(5));
  expect((await listing()).chanceUrl).not.toBe(chanceUrl);

  const [ahead, aside] = [offsetByKm(TURIN, 8, 0), offsetByKm(TURIN, 0, 30)];
  const planes = await bytesOf(server.url + chanceUrl);
  expect(chanceAt(planes, ahead).by[11]).toBeGreaterThan(0.6);
  expect(chanceAt(planes, aside).by[11]).toBeLessThan(0.03);
  const { features } = zonesSchema.parse(await getJson(server.url + zonesUrl));
  const zonesAt = (point) =>
    features
      .filter(({ geometry }) => isInside(geometry, point))
      .map((zone) => zone.properties.percent);
  expect([ahead, aside].map(zonesAt)).toEqual([[20, 40, 60], []]);

  await server.publish(10, stormAt(10));
  const fieldAsPlanes = `/chance/${frames[0].smooth.rainUrl.split('/')[2]}/zones.json`;
  for (const path of [chanceUrl, fieldAsPlanes])
    expect((await fetch(server.url + path)).status).toBe(404);
});

it('draws the smooth radar from a run that release 0.1 stored, and still serves its tiles', async () => {
  const folder = scratchFolder();
  const fixture = readFileSync(join(import.meta.dirname, '../fixtures/release-0.1.db.gz'));
  writeFileSync(join(folder, DATABASE_FILE), gunzipSync(fixture));
  const { url } = await serveHere({ address: { folder } });
  const [{ smooth, tileUrlTemplate }] = (await getJson(`${url}/frames`)).frames;
  const home = offsetByKm(TURIN, -20, 0);
  const [coordinates] = unpackArea((await getJson(url + smooth.contoursUrl)).levels[2]);
  expect(isInside({ coordinates }, home)).toBe(true);
  expect((await fetch(url + smooth.rainUrl)).status).toBe(200);
  expect(await colourAt(url, tileUrlTemplate, home, FRAME_TILE.z)).toBe(INTENSITY_COLOUR[3]);
});

it('answers 304 only while the run and the minute are the same, and is unwell without recent radar', async () => {
  let aheadMs = 0;
  const server = await serveHere({ clock: { ...wallClock, now: () => START_MS + aheadMs } });
  const health = async () => (await fetch(`${server.url}/health`)).status;
  expect(await health()).toBe(503);
  await server.publish(0, []);
  const headers = { 'if-none-match': (await fetch(`${server.url}/frames`)).headers.get('etag') };
  const again = async () => (await fetch(`${server.url}/frames`, { headers })).status;
  expect([await again(), await health()]).toEqual([304, 200]);
  aheadMs = 31 * 60_000;
  expect([await again(), await health()]).toEqual([200, 503]);
});

it('describes every route in its OpenAPI document', async () => {
  const { paths } = await getJson(`${(await serveHere()).url}/openapi.json`);
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/frames',
      '/cells',
      '/stations',
      '/devices',
      '/places/{id}',
      '/position',
      '/alerts',
      '/alerts/{id}',
      '/alerts/test',
      '/places',
      '/privacy',
      '/health',
    ]),
  );
});

onEachStore((emptyStore) => {
  it('never changes a tile, keeps the previous run’s for one cycle, and holds no more', async () => {
    const server = await serveHere({ address: await emptyStore() });
    const listedTiles = async () =>
      (await getJson(`${server.url}/frames`)).frames.map(
        ({ tileUrlTemplate }) => server.url + frameTileUrl(tileUrlTemplate),
      );
    const runs = [];
    for (const minutes of [0, 5, 10, 60, 65, 70]) {
      await server.publish(minutes, [{ ...stormAt(minutes)[0], peakDbz: 40 + minutes / 5 }]);
      const tiles = await listedTiles();
      runs.push({ tiles, bytes: minutes === 65 && (await Promise.all(tiles.map(bytesOf))) });
    }
    const [older, previous, latest] = runs.slice(-3);
    expect(latest.tiles).toHaveLength(4 + 12);
    expect(
      (await Promise.all(previous.tiles.map(bytesOf))).every((bytes, index) =>
        bytes.equals(previous.bytes[index]),
      ),
    ).toBe(true);
    expect((await fetch(older.tiles.at(-1))).status).toBe(404);
    expect(
      (await server.db.selectFrom('parts').select('key').execute()).length,
    ).toBeLessThanOrEqual(5 * 2 + 2 * 16);
  });

  it('serves the same run at once after a restart, and keeps the cell’s id', async () => {
    const first = await serveHere({ address: await emptyStore() });
    for (const minutes of [0, 5]) await first.publish(minutes, stormAt(minutes));
    const seen = async ({ url }) => [
      (await getJson(`${url}/frames`)).frames,
      (await getJson(`${url}/cells`)).cells,
    ];
    const before = await seen(first);
    await first.stop();

    const second = await serveHere({ address: first.address });
    expect(await seen(second)).toEqual(before);
    await second.publish(10, stormAt(10));
    expect((await seen(second))[1]).toMatchObject([
      { id: before[1][0].id, speedKmh: expect.closeTo(48, -0.6) },
    ]);
  });
});
