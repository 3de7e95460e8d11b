import { describe, expect, it } from 'vitest';

import { nextClockOffsetMs, pollDelayMs } from '../core/radar/polling.ts';
import { runOf } from '../core/radar/run.ts';
import { offsetLabel } from '../core/timeline/axis.ts';
import { dwellMs, freshnessIn, minutesOf, shownFrame, stopsOf } from '../core/timeline/timeline.ts';
import { after, at, listingAt, loadedRun, timelineOf } from './support/runs.ts';

const seek = (minutes) => ({ type: 'seek', minutes });
const step = (by) => ({ type: 'step', by });
const refresh = (latest) => [{ type: 'loaded', run: loadedRun(latest) }, { type: 'adopt' }];
const [play, tick, grab, release, adopt] = ['play', 'tick', 'grab', 'release', 'adopt'].map(
  (type) => ({ type }),
);
const offset = (timeline) => minutesOf(timeline.run, shownFrame(timeline).timeMs);
const start = timelineOf(loadedRun());

it('labels stops the same way in every language', () => {
  expect([30, -15, 0].map(offsetLabel)).toEqual(['+30 min', '−15 min', '0 min']);
});

describe('a missing frame', () => {
  const gapped = timelineOf(loadedRun(0, { gaps: [-15] }));

  it('is skipped both ways, and in the loop', () => {
    expect(offset(after(gapped, seek(-20), step(1)))).toBe(-10);
    expect(offset(after(gapped, seek(-10), step(-1)))).toBe(-20);
    expect(offset(after(gapped, seek(-20), play, tick))).toBe(-10);
  });

  it('leaves the frame as it is under a finger that rests on the gap', () => {
    expect(offset(after(gapped, seek(-20), seek(-15), seek(-15)))).toBe(-20);
    expect(offset(after(gapped, seek(-10), seek(-15), seek(-15)))).toBe(-10);
  });
});

describe('the loop', () => {
  it('runs at two frames a second, rests on the last and starts over', () => {
    expect(dwellMs(after(start, play))).toBe(500);
    const last = after(start, seek(55), play, tick);
    expect([offset(last), dwellMs(last), offset(after(last, tick))]).toEqual([60, 1500, -60]);
  });

  it('waits for a frame that is not ready', () => {
    const whole = loadedRun();
    const waiting = after(timelineOf(runOf(listingAt(), [whole.latest])), play, tick, tick);
    expect([offset(waiting), waiting.playing]).toEqual([0, true]);
    expect(offset(after(waiting, { type: 'loaded', run: whole }, tick))).toBe(5);
  });

  it('stops on a touch', () => {
    expect(offset(after(start, play, tick, grab, tick))).toBe(5);
  });
});

describe('a refresh', () => {
  it('is followed at 0, and keeps the instant elsewhere, clamped to the range', () => {
    expect(shownFrame(after(start, ...refresh(5))).timeMs).toBe(at(5));
    expect(shownFrame(after(start, seek(30), ...refresh(5))).timeMs).toBe(at(30));
    expect(shownFrame(after(start, seek(-60), ...refresh(5))).timeMs).toBe(at(-55));
  });

  it('moves nothing during a drag', () => {
    const held = after(start, grab, seek(30), ...refresh(5));
    expect([held.run, offset(held)]).toEqual([start.run, 30]);
    expect(offset(after(held, release, adopt))).toBe(25);
  });

  it('waits until it is whole, unless the radar on show is more than a slot behind', () => {
    const partly = (latest) => ({
      type: 'loaded',
      run: runOf(listingAt(latest), [loadedRun(latest).latest]),
    });
    expect(shownFrame(after(start, partly(5), adopt)).timeMs).toBe(at(0));
    expect(shownFrame(after(start, partly(40), adopt)).timeMs).toBe(at(40));
  });

  it('never replaces cells with none', () => {
    const run = loadedRun(5);
    const failed = { ...run, latest: { ...run.latest, cells: 'failed' } };
    expect(after(start, { type: 'loaded', run: failed }, adopt).run).toBe(start.run);
  });
});

it('with no replies at all, goes stale after 10 minutes and ends at 0 after 30', () => {
  const aged = (minutes) => after(start, seek(30), { type: 'clock', nowMs: at(minutes) });
  expect([9, 11, 31].map((minutes) => freshnessIn(aged(minutes)))).toEqual([
    'fresh',
    'stale',
    'outdated',
  ]);
  expect([offset(aged(29)), stopsOf(aged(29)).length]).toEqual([30, 25]);
  expect([offset(aged(31)), stopsOf(aged(31)).length]).toEqual([0, 13]);
});

describe('polling', () => {
  it('sees a frame within 30 s of its arrival, whatever the phase, if it is on time or a little late', () => {
    for (let phaseS = 0; phaseS < 300; phaseS += 7) {
      for (const lateS of [0, 1, 20, 200]) {
        const [dueMs, arrivalMs] = [300_000, (300 + lateS) * 1000];
        let nowMs = phaseS * 1000;
        while (nowMs < arrivalMs) nowMs += pollDelayMs(dueMs, nowMs);
        expect(nowMs - arrivalMs).toBeLessThan(30_000);
      }
    }
  });

  it('asks at least every 5 minutes, and eases off in an outage', () => {
    expect([pollDelayMs(at(60), at(0)), pollDelayMs(at(0), at(60))]).toEqual([300_000, 60_000]);
  });

  it('lets a real change move the clock back, but not a cached reply', () => {
    expect([-50_000, -3_600_000, 1000].map((measured) => nextClockOffsetMs(0, measured))).toEqual([
      0, -3_600_000, 1000,
    ]);
  });
});
