import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { request } from '../core/api/request.ts';
import { loadRun } from '../core/radar/loadRun.ts';
import { hasFailed, hasFailures, isSettled, isWhole, runOf } from '../core/radar/run.ts';
import { filesOn, replyAt } from './support/files.ts';
import { at, evenChance, listingAt, NO_ZONES, PNG } from './support/runs.ts';

const refuse = () => Promise.reject(new Error('The database is closed'));

let disk, files, requests, broken;

beforeEach(() => {
  [disk, requests, broken] = [new Map(), [], () => undefined];
  files = filesOn(disk);
  vi.stubGlobal('fetch', async (url) => {
    requests.push(url);
    return broken(url) ?? replyAt(url);
  });
});
afterEach(() => vi.unstubAllGlobals());

const load = (listing, known = [], kept = files) =>
  loadRun(runOf(listing, known), { files: kept, download: request });

it('loads the newest frame first, and forecasts cells without asking for them', async () => {
  const run = await load(listingAt());
  expect(requests.slice(0, 5).sort()).toEqual([
    '/cells?time=2026-07-11T12:00:00.000Z',
    '/chance/0/planes.bin',
    '/chance/0/zones.json',
    '/radar/o0/contours.json',
    '/radar/o0/observed.png',
  ]);
  expect(requests).toHaveLength(2 * 25 + 13 + 2);
  expect(run.frames.every(isSettled)).toBe(true);
  expect(run.frames.at(-1).cells[0].centroidLon).toBeCloseTo(run.latest.cells[0].track[3].lon, 3);
});

it('fetches only what is new on a refresh', async () => {
  const first = await load(listingAt());
  requests = [];
  await load(listingAt(5), [first]);
  expect(requests).toHaveLength(2 * 13 + 1 + 2);
});

it('starts cold and offline with every frame, viewed or not', async () => {
  await load(listingAt());
  broken = () => Promise.reject(new TypeError('offline'));
  expect((await load(listingAt())).frames.filter(hasFailed)).toEqual([]);
  disk.clear();
  expect((await load(listingAt())).frames.filter(hasFailed)).toHaveLength(25);
});

it.each([
  ['an error', () => new Response('', { status: 500 })],
  ['a sign-in page', () => new Response('<html>Wi-Fi</html>')],
  ['half a file', () => new Response(PNG.slice(0, 6))],
])(
  'marks a picture that answers %s as failed, and asks for it alone next time',
  async (_, reply) => {
    broken = (url) => (url.includes('/o-20/observed') ? reply() : undefined);
    const first = await load(listingAt());
    expect(first.frames.filter(hasFailed).map(({ timeMs }) => timeMs)).toEqual([at(-20)]);
    [requests, broken] = [[], () => undefined];
    expect((await load(listingAt(), [first])).frames.some(hasFailed)).toBe(false);
    expect(requests).toEqual(['/radar/o-20/observed.png']);
  },
);

it.each([
  ['is full', { write: () => Promise.reject(new Error('No space left on device')) }],
  ['cannot be opened', { write: refuse, uriOf: refuse, readText: refuse, readBytes: refuse }],
])('shows all that it downloads when the storage %s', async (_, faults) => {
  const run = await load(listingAt(), [], { ...files, ...faults });
  expect(run.frames.filter(isWhole)).toHaveLength(25);
  expect(run.latest.picture.uri).toBeNull();
});

it('downloads again the cells whose file is damaged', async () => {
  const { latest } = await load(listingAt());
  disk.set(
    [...disk.keys()].find((name) => name.startsWith(latest.key)),
    '{"cells":[',
  );
  requests = [];
  expect(isWhole((await load(listingAt())).latest)).toBe(true);
  expect(requests).toEqual(['/cells?time=2026-07-11T12:00:00.000Z']);
});

it('loads, keeps and fails a picture together with its contours', async () => {
  const listing = listingAt();
  const contours = { levels: [[[[70000, 450000, 100, 0, 0, 100]]]], rain: [], unobserved: [] };
  broken = (url) =>
    url.endsWith('contours.json')
      ? Response.json(contours, { status: url.includes('/o-45/') ? 503 : 200 })
      : undefined;
  const run = await load(listing);
  expect(run.frames.filter(hasFailed)).toEqual([run.frames[3]]);
  expect(run.latest.picture.contours).toEqual(contours);

  requests = [];
  await load(listing);
  expect(requests).toEqual(['/radar/o-45/contours.json']);
});

it('keeps the chance and its zones for a start offline', async () => {
  await load(listingAt());
  broken = () => Promise.reject(new TypeError('offline'));
  expect(await load(listingAt())).toMatchObject({ chance: evenChance(0), zones: NO_ZONES });
});

it('takes planes that are cut short for a failure, and asks for them alone next time', async () => {
  broken = (url) => (url.endsWith('.bin') ? new Response(evenChance(0).slice(0, -1)) : undefined);
  const first = await load(listingAt());
  expect([first.chance, hasFailures(first)]).toEqual(['failed', true]);
  [requests, broken] = [[], () => undefined];
  expect(hasFailures(await load(listingAt(), [first]))).toBe(false);
  expect(requests).toEqual(['/chance/0/planes.bin']);
});
