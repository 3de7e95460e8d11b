import {
  FASTEST_PX_A_MINUTE,
  NODE_COUNT,
  nodeAt,
  NODES_ACROSS,
  NODES_DOWN,
  type Motion,
} from './motionField.ts';

/** Gaussian windows in nodes, widest first. Each is the fallback of the next where echo is scarce. */
const WINDOWS = [Infinity, 4, 0.9];

/** The normal equations at each node: xx, xy, yy, and the two right-hand sides. */
const TERMS = 5;

/** Sums along rows under a Gaussian of height 1, and transposes. */
function gatherRows(sums: Float32Array, across: number, down: number, sigma: number): Float32Array {
  const reach = Math.ceil(3 * sigma);
  const weights = Float32Array.from({ length: reach + 1 }, (_, away) =>
    Math.exp(-0.5 * (away / sigma) ** 2),
  );
  const gathered = new Float32Array(sums.length);
  for (let row = 0; row < down; row++) {
    for (let col = 0; col < across; col++) {
      const from = (row * across + col) * TERMS;
      if (sums[from] === 0 && sums[from + 2] === 0) continue;
      for (
        let other = Math.max(0, col - reach);
        other <= Math.min(across - 1, col + reach);
        other++
      ) {
        const to = (other * down + row) * TERMS;
        const weight = weights[Math.abs(other - col)]!;
        for (let term = 0; term < TERMS; term++)
          gathered[to + term]! += weight * sums[from + term]!;
      }
    }
  }
  return gathered;
}

function gather(sums: Float32Array, sigma: number): Float32Array {
  if (sigma < Infinity)
    return gatherRows(
      gatherRows(sums, NODES_ACROSS, NODES_DOWN, sigma),
      NODES_DOWN,
      NODES_ACROSS,
      sigma,
    );
  const total = new Float32Array(sums.length);
  for (let i = 0; i < sums.length; i++) total[i % TERMS]! += sums[i]!;
  for (let i = TERMS; i < sums.length; i++) total[i] = total[i - TERMS]!;
  return total;
}

/** Measurements of motion, gathered at the nodes and solved by least squares. */
export class Evidence {
  private readonly sums = new Float32Array(NODE_COUNT * TERMS);

  /** Says that, at this pixel, `x` × east + `y` × south is `value`. */
  add(col: number, row: number, x: number, y: number, value: number, weight: number): void {
    const { sums } = this;
    const node = nodeAt(col, row) * TERMS;
    sums[node]! += weight * x * x;
    sums[node + 1]! += weight * x * y;
    sums[node + 2]! += weight * y * y;
    sums[node + 3]! += weight * x * value;
    sums[node + 4]! += weight * y * value;
  }

  /** `pull` is how much evidence it takes to leave the wider window's motion, or `start`. */
  solve(start: Motion, pull: number): Motion {
    const [east, south] = [start.east.slice(), start.south.slice()];
    for (const sigma of WINDOWS) {
      const near = gather(this.sums, sigma);
      for (let node = 0; node < NODE_COUNT; node++) {
        const xx = near[node * TERMS]! + pull;
        const xy = near[node * TERMS + 1]!;
        const yy = near[node * TERMS + 2]! + pull;
        const x = near[node * TERMS + 3]! + pull * east[node]!;
        const y = near[node * TERMS + 4]! + pull * south[node]!;
        east[node] = (yy * x - xy * y) / (xx * yy - xy * xy);
        south[node] = (xx * y - xy * x) / (xx * yy - xy * xy);
      }
    }
    for (let node = 0; node < NODE_COUNT; node++) {
      const share = Math.min(1, FASTEST_PX_A_MINUTE / Math.hypot(east[node]!, south[node]!));
      east[node]! *= share;
      south[node]! *= share;
    }
    return { east, south };
  }
}
