import { describe, expect, it } from 'vitest';

import { nextClockOffsetMs, pollDelayMs } from '../core/radar/polling.ts';
import { mapFrames, runOf } from '../core/radar/run.ts';
import { offsetLabel } from '../core/timeline/axis.ts';
import { dwellMs, freshnessIn, minutesOf, shownFrame, stopsOf } from '../core/timeline/timeline.ts';
import { after, at, listingAt, loadedRun, timelineOf } from './support/runs.ts';

const seek = (minutes) => ({ type: 'seek', minutes });
const step = (by) => ({ type: 'step', by });
const refresh = (latest) => [{ type: 'loaded', run: loadedRun(latest) }];
const [play, tick, grab, release] = ['play', 'tick', 'grab', 'release'].map((type) => ({ type }));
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
    const waiting = after(
      timelineOf(runOf(listingAt(), [{ ...whole, frames: [whole.latest] }])),
      play,
      tick,
      tick,
    );
    expect([offset(waiting), waiting.playing]).toEqual([0, true]);
    expect(offset(after(waiting, { type: 'loaded', run: whole }, tick))).toBe(5);
  });

  it('steps over frames that hang or have failed', () => {
    const run = mapFrames(loadedRun(), (frame) => {
      const picture = { [at(5)]: 'loading', [at(10)]: 'failed' }[frame.timeMs];
      return picture ? { ...frame, picture } : frame;
    });
    expect(offset(after(timelineOf(run), play, tick))).toBe(15);
  });

  it('stops on a touch', () => {
    expect(offset(after(start, play, tick, grab, tick))).toBe(5);
  });
});

describe('a pinned instant', () => {
  const [leave, back, clock] = ['leave', 'return', 'clock'].map((type) => (minutes) => ({
    type,
    nowMs: at(minutes),
  }));
  const shownAfter = (...events) => shownFrame(after(start, ...events)).timeMs;

  it('stays through a refresh, while 0 follows the new frame', () => {
    expect(shownAfter(...refresh(5))).toBe(at(5));
    expect(shownAfter(seek(30), ...refresh(5))).toBe(at(30));
    expect(shownAfter(seek(-55), ...refresh(5))).toBe(at(-55));
  });

  it('gives way to the present once it leaves the range, but the loop just carries on', () => {
    expect(shownAfter(seek(-60), ...refresh(5))).toBe(at(5));
    expect(shownAfter(seek(-20), clock(70), ...refresh(70))).toBe(at(70));
    expect(shownAfter(seek(-60), play, ...refresh(5))).toBe(at(-55));
  });

  it('is forgotten after 10 minutes away from the Map', () => {
    expect(shownAfter(seek(-20), leave(1), back(10))).toBe(at(-20));
    expect(shownAfter(seek(-20), leave(1), back(11))).toBe(at(0));
    expect(shownAfter(seek(-20), leave(1), back(6), leave(7), back(12), clock(25))).toBe(at(-20));
  });

  it('does not come back after a stall has hidden it', () => {
    expect(shownAfter(seek(55), clock(29), ...refresh(25))).toBe(at(55));
    expect(shownAfter(seek(55), clock(31), ...refresh(25))).toBe(at(25));
  });
});

describe('a drag', () => {
  const later = (seconds) => ({ type: 'clock', nowMs: at(seconds / 60) });

  it('holds a refresh back until it ends', () => {
    const held = after(start, grab, seek(30), later(10), seek(35), later(20), ...refresh(5));
    expect([held.run, offset(held)]).toEqual([start.run, 35]);
    expect(offset(after(held, release))).toBe(30);
  });

  it('holds nothing back for long when its end is never told', () => {
    expect(offset(after(start, grab, seek(30), later(20), ...refresh(5)))).toBe(25);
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
