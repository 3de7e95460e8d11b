import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listingOf, listingToLoad } from '../core/radar/handover.ts';
import { isWhole, mapFrames } from '../core/radar/run.ts';
import { canAdopt, shownFrame } from '../core/timeline/timeline.ts';
import { after, at, listingAt, loadedRun, timelineOf } from './support/runs.ts';

const start = timelineOf(loadedRun());
const adopt = { type: 'adopt' };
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
    expect(shownFrame(after(start, partly(5, []), adopt)).timeMs).toBe(at(0));
    expect(shownFrame(after(start, partly(5, [5]), adopt)).timeMs).toBe(at(5));
  });

  it('has the earlier forecast’s frames stand in, until its own come', () => {
    const half = after(start, partly(5, [5, 10]), adopt);
    expect(frameAt(half, 10).basisMs).toBe(at(5));
    expect(frameAt(half, 30)).toBe(frameAt(start, 30));
    expect(canAdopt(half)).toBe(false);

    const whole = loadedRun(5);
    const done = after(half, { type: 'loaded', run: whole }, adopt);
    expect([done.run.frames, done.incoming]).toEqual([whole.frames, null]);
  });

  it('shows only the pictures that the map has had time to decode', () => {
    const first = partly(5, [5]);
    const timeline = after(start, first, partly(5, [5, 30]), { ...adopt, decoded: first.run });
    expect([frameAt(timeline, 30).basisMs, canAdopt(timeline)]).toEqual([at(0), true]);
  });

  it('waits for the instant on show, where a forecast has since been observed', () => {
    const pinned = after(start, seek(5), partly(10, [10]), adopt);
    expect(pinned.run).toBe(start.run);
    expect(shownFrame(after(pinned, partly(10, [5, 10]), adopt)).kind).toBe('observed');
  });

  it('never lends a forecast that is over 10 minutes behind', () => {
    expect(frameAt(after(start, partly(10, [10]), adopt), 30).basisMs).toBe(at(0));
    expect(frameAt(after(start, partly(15, [15]), adopt), 30).picture).toBe('loading');
  });
});

describe('a refresh that fails', () => {
  it('leaves the last good frames on show, until fresh cells alone are worth more', () => {
    expect(after(start, partly(5, [], 'failed'), adopt).run).toBe(start.run);
    expect(after(start, partly(10, [], 'failed'), adopt).run).toBe(start.run);
    expect(shownFrame(after(start, partly(15, [], 'failed'), adopt)).timeMs).toBe(at(15));
  });

  it('never replaces cells with none', () => {
    const run = mapFrames(loadedRun(40), (frame) => ({ ...frame, cells: 'failed' }));
    expect(after(start, { type: 'loaded', run }, adopt).run).toBe(start.run);
  });

  it('keeps the pictures that stand in, for a start offline', () => {
    const { run } = after(start, partly(5, [5], 'failed'), adopt);
    expect(
      listingOf(run)
        .frames.map(({ smooth }) => smooth.rainUrl)
        .slice(12, 14),
    ).toEqual(['/radar/o5/observed.png', '/radar/0f10/forecast.png']);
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
          for (const event of [partly(latest, order.slice(0, count)), adopt, { type: 'tick' }]) {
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
