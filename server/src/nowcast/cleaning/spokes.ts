// A transmitter fills one of a radar's beams, and so draws a straight strip with sheer sides, whole
// or dashed. It is found by that shape alone, so no list of radars is needed.
import { isEcho, UNOBSERVED, type Field } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';
import { SHEER_STEP, strengthAt } from '../../radar/spikes.ts';

/** About 28 km: a slanting cut across 6°, at the end of a radar's range. */
const WIDEST_PX = 32;
/** A beam is long, and either under 5 km wide or widening. Any other strip could be a line of storms. */
const BEAM = { leastLengthPx: 25, leastElongation: 5, thinPx: 6, leastWidening: 1.15 };
/** A line gains 1 for each 12 dB in the height of a slice's sides, and loses for each pixel of a gap. */
const SCORE = { mostPerSlice: 2.5, gapCost: 0.25, ofSpoke: 45 };
/** How far from a straight line a slice's middle may lie. */
const OFF_LINE_PX = 1;
/** Lines are tried up to a little past 45°, close enough together to hold for 250 km. */
const SLOPES = Array.from({ length: 221 }, (_, step) => (step - 110) / 100);
/** The slices that say how wide and strong a spoke is at one point of its length. */
const NEAREST_SLICES = 17;
/** A spoke is wiped this far past its ends, where it may run on through rain with no sheer side. */
const OVERRUN_PX = 30;
/** 4 dB: echo that is stronger than the spoke by more is weather. */
const SPOKE_NOISE = 8;
const MOST_SPOKES = 20;

/** A way to walk the grid: by columns, for spokes that run east to west, or by rows. */
interface Axes {
  length: number;
  breadth: number;
  /** What a step each way adds to a pixel's index. */
  alongStep: number;
  acrossStep: number;
}
const { width, height } = GRID;
const AXES: Axes[] = [
  { length: width, breadth: height, alongStep: 1, acrossStep: width },
  { length: height, breadth: width, alongStep: width, acrossStep: 1 },
];

/** A cut across echo that has a sheer side at each end and a flat top. */
interface Slice {
  along: number;
  middle: number;
  widthPx: number;
  code: number;
  score: number;
}

interface Strip {
  slope: number;
  slices: Slice[];
}

function slicesOf(field: Field, { length, breadth, alongStep, acrossStep }: Axes): Slice[] {
  const slices: Slice[] = [];
  for (let along = 0; along < length; along++) {
    let [start, rise, top, last] = [-Infinity, 0, 0, UNOBSERVED];
    for (let across = 0, i = along * alongStep; across < breadth; across++, i += acrossStep) {
      if (across > 0 && field[i] === field[i - acrossStep]) continue;
      const code = strengthAt(field, i);
      if (code - last >= SHEER_STEP) [start, rise, top] = [across, code - last, code];
      else if (last - code >= SHEER_STEP) {
        const widthPx = across - start;
        const score = Math.min(SCORE.mostPerSlice, Math.min(rise, last - code) / SHEER_STEP);
        if (widthPx <= WIDEST_PX && top - last < SHEER_STEP)
          slices.push({ along, middle: (start + across - 1) / 2, widthPx, code: top, score });
        start = -Infinity;
      }
      top = Math.max(top, code);
      last = code;
    }
  }
  return slices;
}

/** The best-scoring stretch of any straight line, by a Hough transform that keeps a running score. */
function longestStrip(slices: readonly Slice[]): Strip | undefined {
  const span = 2 * (width + height);
  // For each line of one slope: its score, and where its stretch began and last had a slice.
  const scores = new Float32Array(2 * span);
  const [firsts, lasts] = [scores.slice(), scores.slice()];
  let best = { score: 0, slope: 0, line: 0, first: 0, last: 0 };
  for (const slope of SLOPES) {
    scores.fill(0);
    lasts.fill(-1);
    for (const { along, middle, score: gain } of slices) {
      const offset = span + middle - slope * along;
      for (let line = Math.ceil(offset - OFF_LINE_PX); line <= offset + OFF_LINE_PX; line++) {
        if (lasts[line] === along) continue;
        const kept = scores[line]! - SCORE.gapCost * (along - lasts[line]! - 1);
        if (kept <= 0) firsts[line] = along;
        const score = (scores[line] = Math.max(0, kept) + gain);
        lasts[line] = along;
        if (score > best.score) best = { score, slope, line, first: firsts[line]!, last: along };
      }
    }
  }
  const { score, slope, line, first, last } = best;
  const isOnLine = ({ along, middle }: Slice): boolean =>
    along >= first &&
    along <= last &&
    Math.abs(span + middle - slope * along - line) <= 2 * OFF_LINE_PX;
  return score >= SCORE.ofSpoke ? { slope, slices: slices.filter(isOnLine) } : undefined;
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1]!;

function isBeam({ slope, slices }: Strip): boolean {
  const widths = slices.map(({ widthPx }) => widthPx / Math.hypot(1, slope));
  const third = Math.floor(widths.length / 3);
  const ends = [median(widths.slice(0, third)), median(widths.slice(-third))];
  const [narrow, wide] = [Math.min(...ends), Math.max(...ends)];
  const isLong =
    slices.length >= Math.max(BEAM.leastLengthPx, BEAM.leastElongation * median(widths));
  return isLong && (narrow <= BEAM.thinPx || wide >= BEAM.leastWidening * narrow);
}

/** Bridges the spoke with what lies on its two sides. Beside unobserved ground, it is unobserved. */
function wipe(field: Field, { slope, slices }: Strip, axes: Axes): void {
  const { length, breadth, alongStep, acrossStep } = axes;
  const end = Math.min(length - 1, slices.at(-1)!.along + OVERRUN_PX);
  for (let along = Math.max(0, slices[0]!.along - OVERRUN_PX); along <= end; along++) {
    const near = slices
      .toSorted((a, b) => Math.abs(a.along - along) - Math.abs(b.along - along))
      .slice(0, NEAREST_SLICES);
    const middle = median(near.map((slice) => slice.middle + slope * (along - slice.along)));
    const reach = Math.max(...near.map(({ widthPx }) => widthPx)) / 2 + 2 * OFF_LINE_PX;
    const strongest = median(near.map(({ code }) => code)) + SPOKE_NOISE;
    const pixelAt = (across: number): number => along * alongStep + across * acrossStep;
    // The rays beside a spoke may be lit too, so each side lies past the outermost sheer step.
    const sideAt = (outwards: number): number => {
      let side = Math.round(middle + outwards * reach);
      for (let at = side; Math.abs(at - middle) < 2 * reach; at += outwards) {
        const fall = strengthAt(field, pixelAt(at)) - strengthAt(field, pixelAt(at + outwards));
        if (fall >= SHEER_STEP) side = at + outwards;
      }
      return Math.max(0, Math.min(breadth - 1, side));
    };
    const [from, to] = [sideAt(-1), sideAt(1)];
    const [a, b] = [field[pixelAt(from)]!, field[pixelAt(to)]!];
    for (let across = from + 1; across < to; across++) {
      const i = pixelAt(across);
      if (!isEcho(field[i]!) || field[i]! > strongest) continue;
      const between = Math.round(a + ((b - a) * (across - from)) / (to - from));
      field[i] = Math.max(a, b) === UNOBSERVED ? UNOBSERVED : Math.min(field[i]!, between);
    }
  }
}

export function withoutSpokes(field: Field): Field {
  const cleaned = new Uint8Array(field);
  for (const axes of AXES) {
    let slices = slicesOf(field, axes);
    for (let found = 0; found < MOST_SPOKES; found++) {
      const strip = longestStrip(slices);
      if (!strip) break;
      if (isBeam(strip)) wipe(cleaned, strip, axes);
      const taken = new Set(strip.slices);
      slices = slices.filter((slice) => !taken.has(slice));
    }
  }
  return cleaned;
}
