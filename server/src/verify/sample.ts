import { SLOT_MS } from '@storm-alert/domain';

import { BLOCK_PX, blockOf, emptyPlane } from '../chance/blocks.ts';
import { rateOf } from '../chance/planes.ts';
import { visitTerms } from '../chance/terms.ts';
import { colOf, rowOf } from '../radar/grid.ts';
import { FIRST_GUESS, type Case, type Sample } from './fit.ts';
import type { Replay } from './replay.ts';
import { ByName, Tally } from './tally.ts';

const CASES_A_SEQUENCE = 3000;

/** The terms are those of a block's centre, so a place stands for its block only within a pixel of that. */
const isCentral = (px: number): boolean => Math.abs((px % BLOCK_PX) - BLOCK_PX / 2) <= 1;

/** Most places are far from any storm and teach little. Few of those are kept, and each counts for more. */
function addCases(sample: Sample, { lattice, forecasts }: Replay): void {
  const places = lattice.points
    .map(({ lat, lon }, place) => ({ place, col: colOf(lon), row: rowOf(lat) }))
    .filter(({ col, row }) => isCentral(col) && isCentral(row))
    .map(({ place, col, row }) => ({ place, block: blockOf(col, row) }));
  for (const { history, motion, timeMs, over, later } of forecasts) {
    const interest = emptyPlane();
    visitTerms(history, motion, (block, _, terms) => {
      interest[block] = Math.max(interest[block]!, Math.sqrt(rateOf(terms, FIRST_GUESS)));
    });
    const total = places.reduce((sum, { block }) => sum + interest[block]!, 1e-9);
    const keepers = new Map<number, (stop: number, terms: number[]) => void>();
    // The places' shares add up, and one is kept each time that the sum reaches 1.
    let due = 0.5;
    for (const { place, block } of places) {
      const came = later.some((frame) => frame.over.lattice[place]);
      if (!over.lattice[place]) sample.outcomes.add(0, came);
      const share = Math.min(1, (interest[block]! * CASES_A_SEQUENCE) / forecasts.length / total);
      if ((due += share) < 1) continue;
      due--;
      const then = later[sample.at.length % later.length]!;
      const hour: Case = { stops: [], came, standsFor: 1 / share };
      const at: Case = { stops: [], came: then.over.lattice[place] === 1, standsFor: 1 / share };
      if (!over.lattice[place]) sample.hour.push(hour);
      sample.at.push(at);
      keepers.set(block, (stop, terms) => {
        hour.stops.push(terms);
        if (timeMs + (stop + 1) * SLOT_MS === then.timeMs) at.stops.push(terms);
      });
    }
    visitTerms(history, motion, (block, stop, terms) => keepers.get(block)?.(stop, [...terms]));
  }
}

/** The cases to fit on, of each episode in which a storm reached a place. */
export async function samplesOf(
  replays: AsyncIterable<[string, Replay]>,
): Promise<Map<string, Sample>> {
  const samples = new ByName((): Sample => ({ at: [], hour: [], outcomes: new Tally() }));
  for await (const [episode, replayed] of replays) addCases(samples.of(episode), replayed);
  return new Map([...samples].filter(([, { outcomes }]) => outcomes.baseError > 0));
}
