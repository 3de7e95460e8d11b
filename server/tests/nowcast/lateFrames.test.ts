import { MINUTE_MS } from '@storm-alert/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NOON } from '../../../domain/tests/cells.ts';
import { Pipeline } from '../../src/runs/pipeline.ts';
import { jsonOf } from '../../src/runs/run.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { moving } from './skies.ts';

/** Three storms, told apart by their peaks. The last forms half an hour ago. */
const skyAt = (minutes) => [
  moving(minutes, 50, 70, [0, 0], { peakDbz: 58 }),
  moving(minutes, 45, 85, [-20, 35], { peakDbz: 50, radiusKm: 4 }),
  ...(minutes >= -30 ? [moving(minutes, 45, 60, [30, -40], { peakDbz: 43 })] : []),
];
const frameAt = (minutes) => ({
  timeMs: NOON + minutes * MINUTE_MS,
  field: paintStorms(skyAt(minutes)),
});
const from = (first, last, step = 5) =>
  Array.from({ length: (last - first) / step + 1 }, (_, i) => first + step * i);

/** Each batch's run, with the cells of its observed frames. */
async function publish(batches) {
  const pipeline = new Pipeline('replay');
  const runs = [];
  for (const batch of batches) {
    const { run, parts } = await pipeline.add(batch.map(frameAt));
    runs.push({ ...run, cells: run.observed.map(({ cells }) => jsonOf(parts.get(cells)).cells) });
  }
  return runs;
}

const idsOf = (cells) => cells.map(({ id }) => id);
const withoutIds = (frames) => frames.map((cells) => cells.map((cell) => ({ ...cell, id: '' })));

function expectOneIdEach({ cells }) {
  const latest = idsOf(cells.at(-1));
  expect(new Set(latest).size).toBe(3);
  for (const frame of cells) expect(idsOf(frame)).toEqual(latest.slice(0, frame.length));
}

describe('frames that come late', () => {
  it('leave a live cold start as if the hour had come in order, under the ids first published', async () => {
    const [start, filled, next] = await publish([from(-15, 0), from(-60, -20), [5]]);
    const [inOrder] = await publish([from(-60, 0)]);
    expectOneIdEach(filled);
    expectOneIdEach(next);
    expect(idsOf(filled.cells.at(-1))).toEqual(idsOf(start.cells.at(-1)));
    expect(withoutIds(filled.cells)).toEqual(withoutIds(inOrder.cells));
    expect(filled.forecast).toEqual(inOrder.forecast);
  });

  it('join a storm’s two ids across an outage, and keep the older as an ancestor for its alerts', async () => {
    const [before, broken, mended] = await publish([from(-50, -40), from(-5, 0), from(-35, -10)]);
    const [older, newer] = [before, broken].map(({ cells }) => cells.at(-1)[0].id);
    expect(newer).not.toBe(older);
    expectOneIdEach(mended);
    expect(mended.ancestry[newer]).toMatchObject([{ cellId: older }]);
    expect(mended.ancestry[newer][0].untilMs).toBeGreaterThan(NOON - 40 * MINUTE_MS);
    expect(mended.cells[2][0]).toEqual({ ...before.cells[2][0], id: newer });
  });

  it('give one storm one id in any order of arrival, and never rename the latest cells', async () => {
    const times = from(-50, 0, 10);
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(times, { minLength: times.length }), async (order) => {
        const runs = await publish(order.map((minutes) => [minutes]));
        expectOneIdEach(runs.at(-1));
        expect(idsOf(runs.at(-1).cells.at(-1))).toEqual(idsOf(runs[order.indexOf(0)].cells.at(-1)));
      }),
      { numRuns: 5, endOnFailure: true },
    );
  });
});
