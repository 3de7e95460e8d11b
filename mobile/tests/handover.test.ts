import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listingToLoad } from '../core/radar/handover.ts';
import { isWhole, mapFrames } from '../core/radar/run.ts';
import { shownFrame } from '../core/timeline/timeline.ts';
import { after, at, listingAt, loadedRun, timelineOf } from './support/runs.ts';

const start = timelineOf(loadedRun());
const seek = (minutes) => ({ type: 'seek', minutes });
const frameAt = ({ run }, minutes) => run.frames.find(({ timeMs }) => timeMs === at(minutes));

/** The run at `latest`, whose new pictures are in `state` except at the minutes that have `arrived`. */
function partly(latest, arrived, state = 'loading', known = start.run.frames) {
  const run = mapFrames(loadedRun(latest, { known }), (frame) =>
    known.includes(frame) || arrived.some((minutes) => at(minutes) === frame.timeMs)
      ? frame
      : { ...frame, picture: state },
  );
  return { type: 'loaded', run };
}

describe('a new observation', () => {
  it('shows as soon as it is in, while the forecast still loads', () => {
    expect(shownFrame(after(start, partly(5, []))).timeMs).toBe(at(0));
    expect(shownFrame(after(start, partly(5, [5]))).timeMs).toBe(at(5));
  });

  it('shows the earlier forecast’s frames until its own come', () => {
    const half = after(start, partly(5, [5, 10]));
    expect(frameAt(half, 10).basisMs).toBe(at(5));
    expect(frameAt(half, 30)).toBe(frameAt(start, 30));

    const whole = loadedRun(5);
    const done = after(half, { type: 'loaded', run: whole });
    expect([done.run.frames, done.incoming]).toEqual([whole.frames, null]);
  });

  it('waits for its chance, but not for one that has failed', () => {
    const shownMs = (chance) =>
      shownFrame(after(start, { type: 'loaded', run: loadedRun(5, { chance }) })).timeMs;
    expect([shownMs('loading'), shownMs('failed')]).toEqual([at(0), at(5)]);
  });

  it('waits for the instant on show, where a forecast has since been observed', () => {
    const pinned = after(start, seek(5), partly(10, [10]));
    expect(pinned.run).toBe(start.run);
    expect(shownFrame(after(pinned, partly(10, [5, 10]))).kind).toBe('observed');
  });

  it('borrows the earlier forecast only until the radar behind it is 30 minutes old', () => {
    const lent = (minutes) =>
      isWhole(
        frameAt(
          after(start, partly(20, [20], 'failed'), { type: 'clock', nowMs: at(minutes) }),
          45,
        ),
      );
    expect([lent(29), lent(31)]).toEqual([true, false]);
  });
});

describe('a refresh that fails', () => {
  it('leaves the last good frames on show, until fresh cells alone are worth more', () => {
    expect(after(start, partly(5, [], 'failed')).run).toBe(start.run);
    expect(after(start, partly(10, [], 'failed')).run).toBe(start.run);
    expect(shownFrame(after(start, partly(15, [], 'failed'))).timeMs).toBe(at(15));
  });

  it('never replaces cells with none', () => {
    const run = mapFrames(loadedRun(40), (frame) => ({ ...frame, cells: 'failed' }));
    expect(after(start, { type: 'loaded', run }).run).toBe(start.run);
  });
});

it('never blanks a running loop, in whatever order and after whatever gap the pictures come', () => {
  const arrivals = fc.shuffledSubarray([...Array(15).keys()].map((index) => 5 + 5 * index));
  fc.assert(
    fc.property(
      fc.constantFrom(5, 10, 15),
      fc.integer({ min: -12, max: 12 }),
      arrivals,
      (latest, stop, order) => {
        let timeline = after(start, seek(5 * stop), { type: 'play' });
        for (let count = 0; count <= order.length; count++) {
          for (const event of [partly(latest, order.slice(0, count)), { type: 'tick' }]) {
            timeline = after(timeline, event);
            expect(isWhole(shownFrame(timeline))).toBe(true);
          }
        }
      },
    ),
    { seed: 14, numRuns: 60 },
  );
});

describe('a listing', () => {
  const held = loadedRun(10);

  it('that is empty, or behind what is held, turns nothing back', () => {
    const lagging = { ...listingAt(5), serverTime: listingAt(10).serverTime };
    for (const polled of [undefined, { ...listingAt(15), frames: [] }, lagging])
      expect(listingToLoad(polled, held)).toBe(held.listing);
  });

  it('is taken when it is newer, or comes from another clock', () => {
    for (const polled of [listingAt(15), listingAt(-600)])
      expect(listingToLoad(polled, held)).toBe(polled);
  });
});
