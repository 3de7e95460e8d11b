import type { Heights } from './heights.ts';

/** A summit of the echo, in grid pixels, and its height in dB above the floor. */
export interface Peak {
  col: number;
  row: number;
  db: number;
}

const LOWEST_DB = 2;
/** A peak is the highest point within this many steps, about 3.5 km. */
const CLEARANCE = 2;
/** Its position is the middle of all that lies this close to the top, so a flat top has one too. */
const TOP_DB = 1.5;
const MOST_PEAKS = 400;

function isHighest(values: Float32Array, width: number, i: number): boolean {
  for (let down = -CLEARANCE; down <= CLEARANCE; down++) {
    for (let along = -CLEARANCE; along <= CLEARANCE; along++)
      if (!(values[i + down * width + along]! <= values[i]!)) return false;
  }
  return true;
}

/** The highest peaks, highest first. */
export function peaksOf({ scale, width, values }: Heights): Peak[] {
  const summits: number[] = [];
  for (let i = 0; i < values.length; i++)
    if (values[i]! >= LOWEST_DB && isHighest(values, width, i)) summits.push(i);
  summits.sort((a, b) => values[b]! - values[a]!);

  const peaks: Peak[] = [];
  const takenBy = new Int32Array(values.length);
  for (const summit of summits) {
    if (takenBy[summit]) continue;
    const db = values[summit]!;
    const top = [summit];
    takenBy[summit] = summit;
    let [x, y, total, shoulder] = [0, 0, 0, false];
    for (const i of top) {
      const weight = values[i]! - (db - TOP_DB);
      x += weight * (i % width);
      y += weight * Math.floor(i / width);
      total += weight;
      for (const next of [i - 1, i + 1, i - width, i + width]) {
        if (takenBy[next] === summit || !(values[next]! > db - TOP_DB)) continue;
        shoulder ||= takenBy[next]! > 0;
        if (takenBy[next]) continue;
        takenBy[next] = summit;
        top.push(next);
      }
    }
    if (!shoulder)
      peaks.push({ col: (x / total + 0.5) * scale, row: (y / total + 0.5) * scale, db });
    if (peaks.length === MOST_PEAKS) break;
  }
  return peaks;
}
