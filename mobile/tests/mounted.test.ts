import fc from 'fast-check';
import { expect, it } from 'vitest';

import { mapFrames } from '../core/radar/run.ts';
import { mapScene } from '../core/scene/scene.ts';
import { mountIdOf } from '../core/timeline/mounted.ts';
import { emptyTimeline, minutesOf, reduce, shownFrame } from '../core/timeline/timeline.ts';
import { after, at, drawOne, loadedRun, SCENE_INPUT, send, timelineOf } from './support/runs.ts';

const start = timelineOf(loadedRun());
const seek = (minutes) => ({ type: 'seek', minutes });
const sceneOf = (timeline) => mapScene({ ...SCENE_INPUT, timeline });
const minutes = (frame) => minutesOf(start.run, frame.timeMs);
const seen = (scene, prefix, property) =>
  scene
    .flatMap(({ layers }) => layers)
    .filter(({ id, paint }) => id.startsWith(prefix) && paint[property] > 0.01)
    .map(({ id }) => id.slice(prefix.length));
const isGrey = (timeline) => seen(sceneOf(timeline), 'unobserved', 'fill-opacity').length > 0;

it('holds the shown frame, mounted first, and its neighbours in the loop', () => {
  expect(start.mounted.frames.map(minutes)).toEqual([0, 5, -5]);
  expect(after(start, seek(60)).mounted.frames.map(minutes)).toEqual([60, -60, 55]);
});

it('is grey until the first picture is drawn', () => {
  const loaded = send(emptyTimeline(at(0)), { type: 'loaded', run: start.run });
  expect([isGrey(loaded), isGrey(drawOne(loaded))]).toEqual([true, false]);
});

it('shows a neighbour at once, and any other frame when it is drawn', () => {
  expect(minutes(send(start, seek(5)).mounted.visible)).toBe(5);
  for (const [event, next] of [
    [seek(30), 30],
    [{ type: 'loaded', run: loadedRun(5) }, 5],
  ]) {
    const waiting = send(start, event);
    expect([waiting, drawOne(waiting)].map(({ mounted }) => minutes(mounted.visible))).toEqual([
      0,
      next,
    ]);
  }
});

it('switches to a neighbour before it spends any time on the next one', () => {
  const { visible, pending } = reduce(start, seek(5)).mounted;
  expect([minutes(visible), pending]).toEqual([5, null]);
  expect(minutes(send(start, seek(5)).mounted.pending)).toBe(10);
});

it('takes no late report of another frame for the one being drawn', () => {
  const late = { type: 'drawn', id: mountIdOf(start.run.latest) };
  expect(minutes(send(send(start, seek(30)), late).mounted.visible)).toBe(0);
});

it('keeps drawing under a drag that is three times as fast as the map', () => {
  let timeline = after(start, seek(-60));
  const drawn = new Set();
  for (let stop = -55; stop <= 60; stop += 5) {
    timeline = send(timeline, seek(stop));
    if (stop % 15 === 0) timeline = drawOne(timeline);
    drawn.add(minutes(timeline.mounted.visible));
  }
  expect([...drawn]).toEqual([-55, -50, -45, -30, -15, 0, 15, 30, 45]);
});

it('plays no faster than the map draws', () => {
  const tick = { type: 'tick' };
  const stalled = [{ type: 'play' }, tick, tick, tick, tick].reduce(send, start);
  expect([shownFrame(stalled), stalled.mounted.visible].map(minutes)).toEqual([10, 5]);
  expect(minutes(shownFrame(send(drawOne(stalled), tick)))).toBe(15);
});

it('after any order of events shows one drawn frame, mounts one at a time and reorders nothing', () => {
  const event = fc.oneof(
    { weight: 3, arbitrary: fc.constant({ type: 'draw' }) },
    fc.constantFrom('play', 'pause', 'tick', 'grab', 'release').map((type) => ({ type })),
    fc.integer({ min: -70, max: 70 }).map(seek),
    fc.constantFrom(1, -1).map((by) => ({ type: 'step', by })),
    fc.integer({ min: 0, max: 60 }).map((now) => ({ type: 'clock', nowMs: at(now) })),
    fc.record({
      type: fc.constant('refresh'),
      later: fc.constantFrom(0, 5, 15),
      lacking: fc.subarray([...Array(25).keys()]),
      picture: fc.constantFrom('loading', 'failed'),
    }),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40, size: 'max' }), (events) => {
      let [timeline, latest, before] = [start, 0, sceneOf(start)];
      const drawn = new Set(before.map(({ id }) => id));
      for (const next of events) {
        if (next.type === 'draw') {
          for (const { id } of before) drawn.add(id);
          timeline = drawOne(timeline);
        } else if (next.type === 'refresh') {
          const whole = loadedRun((latest += next.later));
          const run = mapFrames(whole, (frame) =>
            next.lacking.includes(whole.frames.indexOf(frame))
              ? { ...frame, picture: next.picture }
              : frame,
          );
          timeline = send(timeline, { type: 'loaded', run });
        } else timeline = send(timeline, next);

        const scene = sceneOf(timeline);
        const ids = scene.map(({ id }) => id);
        for (const id of drawn) if (!ids.includes(id)) drawn.delete(id);
        const stayed = before.map(({ id }) => id).filter((id) => ids.includes(id));
        expect([...new Set([...stayed, ...ids])]).toEqual(ids);
        expect(ids.length - stayed.length).toBeLessThanOrEqual(2);
        expect(timeline.mounted.frames.length).toBeLessThanOrEqual(4);

        const storms = seen(scene, 'cells-line-', 'line-opacity');
        expect(storms.map((id) => drawn.has(`cells-${id}`))).toEqual([true]);
        expect(seen(scene, 'radar-', 'raster-opacity')).toEqual(isGrey(timeline) ? [] : storms);
        before = scene;
      }
      const settled = after(timeline, { type: 'pause' });
      expect(mountIdOf(settled.mounted.visible)).toBe(mountIdOf(shownFrame(settled)));
    }),
    { numRuns: 60 },
  );
});
