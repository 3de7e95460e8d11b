import {
  chanceFrom,
  chanceOf,
  hazardAt,
  hazardOf,
  type ChanceWeights,
  type Hazard,
  type Ring,
} from './chanceModel.ts';
import fitted from './data/chanceWeights.json';
import type { Intensity } from './intensity.ts';
import type { StormCell } from './weather.ts';

export { chanceFrom, hazardOf, type ChanceWeights, type Hazard, type Ring } from './chanceModel.ts';

/** Written by `npm run fit`. */
export const CHANCE_WEIGHTS: ChanceWeights = fitted.weights;

const byCell = new WeakMap<StormCell, Hazard>();
const byFrame = new WeakMap<readonly StormCell[], Hazard[]>();

function hazardFor(cell: StormCell): Hazard {
  if (!byCell.has(cell)) byCell.set(cell, hazardOf(cell, CHANCE_WEIGHTS));
  return byCell.get(cell)!;
}

function hazardsFor(cells: readonly StormCell[]): Hazard[] {
  const known = byFrame.get(cells);
  if (known?.length === cells.length && known.every(({ cell }, i) => cell === cells[i]))
    return known;
  const hazards = cells.map(hazardFor);
  byFrame.set(cells, hazards);
  return hazards;
}

/**
 * The chance that a storm of at least the level is within the ring at some time in the hour after
 * the cells were observed. Give it all cells of the frame: weaker ones count too, since they grow.
 */
export function stormChance(cells: readonly StormCell[], ring: Ring, level: Intensity): number {
  return chanceFrom(hazardsFor(cells), ring, level, CHANCE_WEIGHTS);
}

/** The part of that chance that one cell gives on its own. It is never above the whole. */
export function cellChance(cell: StormCell, ring: Ring, level: Intensity): number {
  return chanceOf(hazardAt(hazardFor(cell), ring, level), CHANCE_WEIGHTS);
}
