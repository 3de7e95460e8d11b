import { beforeEach, expect, it } from 'vitest';

import { keptSchema, keptWith, loadKept, unusedFiles } from '../core/radar/keeping.ts';
import { loadRun } from '../core/radar/loadRun.ts';
import { hasFailures, isWhole, runOf } from '../core/radar/run.ts';
import { emptyTimeline } from '../core/timeline/timeline.ts';
import { filesOn, replyAt } from './support/files.ts';
import { after, at, listingAt, NO_CONTOURS, PNG, roundCell } from './support/runs.ts';

let disk, kept;
beforeEach(() => void ([disk, kept] = [new Map(), undefined]));

const refuse = () => Promise.reject(new Error('Refused'));
const pictures = () => [...disk.keys()].filter((name) => name.endsWith('.png')).length;

/** A refresh of which only the addresses that match arrive. */
async function refresh(latest, { arriving = /./, files = filesOn(disk) } = {}) {
  const download = async (url) => (arriving.test(url) ? replyAt(url) : refuse());
  const run = await loadRun(runOf(listingAt(latest)), { files, download });
  kept = keptWith(kept, run, [...disk.keys()]);
  for (const name of unusedFiles(kept, [run], [...disk.keys()])) disk.delete(name);
}
const newestOnly = (latest) => refresh(latest, { arriving: new RegExp(`/o${latest}/|cells`) });

async function reopenOffline(minutes) {
  let timeline = emptyTimeline(at(minutes));
  await loadKept(keptSchema.parse(JSON.parse(JSON.stringify(kept))), filesOn(disk), (run) => {
    timeline = after(timeline, { type: 'loaded', run });
  });
  const { run } = timeline;
  return { run, latestMs: run?.latest.timeMs, whole: run?.frames.filter(isWhole).length };
}

it.each([
  [5, 24],
  [20, 18],
])(
  'opens on a lone frame that came %i minutes later, and fills in from the loop before',
  async (gap, whole) => {
    await refresh(0);
    await newestOnly(gap);
    expect(await reopenOffline(gap + 8)).toMatchObject({ latestMs: at(gap), whole });
  },
);

it('deletes no loop until one as full is stored', async () => {
  await refresh(0);
  for (const latest of [70, 75, 80]) await newestOnly(latest);
  expect(pictures()).toBe(25 + 3);
  await refresh(85);
  expect(pictures()).toBe(25);
});

it('keeps its loop when a newer one loads but finds no room', async () => {
  await refresh(0);
  await refresh(5, { files: { ...filesOn(disk), write: refuse } });
  expect(await reopenOffline(13)).toMatchObject({ latestMs: at(0), whole: 25 });
});

it('opens nothing when the system has emptied the cache', async () => {
  await refresh(0);
  disk.clear();
  expect((await reopenOffline(8)).run).toBeNull();
});

it('holds 25 frames after 24 hours, and at most two loops while every refresh lacks a part', async () => {
  for (let latest = 0; latest <= 24 * 60; latest += 15) await refresh(latest);
  expect(disk.size).toBe(2 * 25 + 13 + 2);
  for (let latest = 1445; latest < 1600; latest += 5)
    await refresh(latest, { arriving: new RegExp(`^(?!.*f${latest + 60}/)`) });
  expect(pictures()).toBe(25 + 24);
});

const FRAME_OF_0_1 = {
  time: '2026-07-11T12:00:00.000Z',
  kind: 'observed',
  tileUrlTemplate: '/tiles/aa11/{z}/{x}/{y}.png',
  bounds: [4, 42, 12, 47],
};
const listingOf = (frame) => ({
  ...listingAt(),
  chanceUrl: undefined,
  zonesUrl: undefined,
  frames: [frame],
});

it('opens what release 0.2 kept, which has no chance', async () => {
  const smooth = { rainUrl: '/radar/bb22/observed.png', contoursUrl: '/radar/bb22/contours.json' };
  const cellsUrl = '/cells?time=2026-07-11T12:00:00.000Z&v=cc330123456789abcdef';
  kept = { listing: listingOf({ ...FRAME_OF_0_1, smooth, cellsUrl }) };
  disk.set('-radar-bb22-observed.png', PNG);
  disk.set('-radar-bb22-contours.json', JSON.stringify(NO_CONTOURS));
  disk.set(
    `${at(0)}-observed--radar-bb22-observed.png-0123456789abcdef.json`,
    JSON.stringify({ cells: [roundCell()] }),
  );
  const { run, whole } = await reopenOffline(8);
  expect([whole, run.chance, hasFailures(run)]).toEqual([1, 'failed', false]);
});

it('refuses what release 0.1 kept, which has no contours, and clears its files away', async () => {
  expect(keptSchema.safeParse({ listing: listingOf(FRAME_OF_0_1) }).success).toBe(false);
  disk.set('-tiles-aa11-5-16-11.png', PNG);
  await refresh(0);
  expect(pictures()).toBe(25);
});
