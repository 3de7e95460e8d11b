// A transmitter fills one of a radar's beams, and so draws a straight strip with sheer sides, whole
// or dashed. It is found by that shape alone, so no list of radars is needed.
import { isEcho, UNOBSERVED, type Field } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';
import { SHEER_STEP, strengthAt } from '../../radar/spikes.ts';

/** About 20 km: 5° at the end of a radar's range. */
const WIDEST_PX = 24;
/** A strip of over 5 km could be a line of storms, unless it widens along its length as a beam does. */
const BEAM = { thinPx: 6, leastWidening: 1.15 };
/** A line scores 1 for each pixel of its length that has a slice, and loses this for each that has none. */
const GAP_COST = 0.25;
/** About 28 km of an unbroken strip. */
const LEAST_SCORE = 33;
const OFF_LINE_PX = 1;
/** Lines are tried up to a little past 45°, close enough together to hold for 250 km. */
const SLOPES = Array.from({ length: 221 }, (_, step) => (step - 110) / 100);
/** The slices that say how wide and strong a spoke is at one point of its length. */
const NEAREST_SLICES = 9;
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
}

interface Strip {
  slope: number;
  slices: Slice[];
}

function slicesOf(field: Field, { length, breadth, alongStep, acrossStep }: Axes): Slice[] {
  const slices: Slice[] = [];
  for (let along = 0; along < length; along++) {
    let [start, top, last] = [-Infinity, 0, UNOBSERVED];
    for (let across = 0; across < breadth; across++) {
      const code = strengthAt(field, along * alongStep + across * acrossStep);
      if (code - last >= SHEER_STEP) [start, top] = [across, code];
      else if (last - code >= SHEER_STEP) {
        const widthPx = across - start;
        if (widthPx <= WIDEST_PX && top - last < SHEER_STEP)
          slices.push({ along, middle: (start + across - 1) / 2, widthPx, code: top });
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
  const [scores, firsts, lasts] = [0, 0, 0].map(() => new Float32Array(2 * span)) as [
    Float32Array,
    Float32Array,
    Float32Array,
  ];
  let best = { score: 0, slope: 0, line: 0, first: 0, last: 0 };
  for (const slope of SLOPES) {
    scores.fill(0);
    lasts.fill(-1);
    for (const { along, middle } of slices) {
      const offset = span + middle - slope * along;
      for (let line = Math.ceil(offset - OFF_LINE_PX); line <= offset + OFF_LINE_PX; line++) {
        if (lasts[line] === along) continue;
        const kept = scores[line]! - GAP_COST * (along - lasts[line]! - 1);
        if (kept <= 0) firsts[line] = along;
        const score = (scores[line] = Math.max(0, kept) + 1);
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
  return score >= LEAST_SCORE ? { slope, slices: slices.filter(isOnLine) } : undefined;
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1]!;

function isBeam({ slope, slices }: Strip): boolean {
  const widths = slices.map(({ widthPx }) => widthPx / Math.hypot(1, slope));
  const third = Math.floor(widths.length / 3);
  const ends = [median(widths.slice(0, third)), median(widths.slice(-third))];
  const [narrow, wide] = [Math.min(...ends), Math.max(...ends)];
  return narrow <= BEAM.thinPx || wide >= BEAM.leastWidening * narrow;
}

/** Bridges the spoke with what lies on its two sides. Beside unobserved ground, it is unobserved. */
function wipe(
  field: Field,
  { slope, slices }: Strip,
  { length, breadth, alongStep, acrossStep }: Axes,
): void {
  const end = Math.min(length - 1, slices.at(-1)!.along + OVERRUN_PX);
  for (let along = Math.max(0, slices[0]!.along - OVERRUN_PX); along <= end; along++) {
    const near = slices
      .toSorted((a, b) => Math.abs(a.along - along) - Math.abs(b.along - along))
      .slice(0, NEAREST_SLICES);
    const middle = median(near.map((slice) => slice.middle + slope * (along - slice.along)));
    const reach = Math.max(...near.map(({ widthPx }) => widthPx)) / 2 + 2 * OFF_LINE_PX;
    const strongest = median(near.map(({ code }) => code)) + SPOKE_NOISE;
    const from = Math.max(0, Math.round(middle - reach));
    const to = Math.min(breadth - 1, Math.round(middle + reach));
    const pixelAt = (across: number): number => along * alongStep + across * acrossStep;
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
