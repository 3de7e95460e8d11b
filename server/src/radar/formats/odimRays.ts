import type { OdimLayer } from './odimLayers.ts';

/** Bearings are looked up to a twentieth of a degree, which is 150 m at a radar's full range. */
const STEPS = 7200;

const clockwise = (fromDeg: number, toDeg: number): number =>
  (((toDeg - fromDeg) % 360) + 360) % 360;
/** The shorter way round, as an antenna may turn either way and a ray may cross north. */
const turn = (fromDeg: number, toDeg: number): number => clockwise(fromDeg - 180, toDeg) - 180;

/** Where each ray starts and stops, if the file lists them: as arrays, or before ODIM 2.1 as text. */
function listedRays({ node, rows }: OdimLayer): [number[], number[]] | undefined {
  const [starts, stops, pairs] = (['how/startazA', 'how/stopazA', 'how/azangles'] as const).map(
    (path) => node.text(path)?.split(',').filter(Boolean),
  );
  const from = (starts ?? pairs)?.map((text) => Number(text.split(':')[0]));
  if (!from) return undefined;
  const step = turn(from[0]!, from[1] ?? from[0]! + 1);
  const to = starts
    ? (stops?.map(Number) ?? from.map((degrees) => degrees + step))
    : pairs!.map((text) => Number(text.split(':').at(-1)));
  if (from.length !== rows || to.length !== rows || ![...from, ...to].every(Number.isFinite))
    throw new Error(`its list of azimuths does not fit its ${rows} rays`);
  return [from, to];
}

/** Each ray's middle, and the step from one to the next. */
function raysOf(layer: OdimLayer): { middles: number[]; stepDeg: number } {
  const { node, rows } = layer;
  const listed = listedRays(layer);
  if (listed) {
    const middles = listed[0].map((from, ray) => from + turn(from, listed[1][ray]!) / 2);
    const steps = middles.map((middle, ray) => Math.abs(turn(middle, middles[(ray + 1) % rows]!)));
    return { middles, stepDeg: steps.sort((a, b) => a - b)[(rows - 1) >> 1]! };
  }
  const [startDeg, stopDeg] = [node.number('where/startaz', 0), node.number('where/stopaz', 0)];
  const sectorDeg = clockwise(startDeg, stopDeg);
  // A full turn may also say where it began and ended, but its first row is north all the same.
  const isSector = sectorDeg > 2 && sectorDeg < 358;
  const firstDeg = isSector ? startDeg : node.number('how/astart', 0);
  const stepDeg = (isSector ? sectorDeg : 360) / rows;
  return {
    middles: Array.from({ length: rows }, (_, ray) => firstDeg + (ray + 0.5) * stepDeg),
    stepDeg,
  };
}

/** Gives the row of the ray nearest to a bearing, or −1 where the sweep did not look. */
export function rayFinder(layer: OdimLayer): (bearingDeg: number) => number {
  const { middles, stepDeg } = raysOf(layer);
  const rays = new Int32Array(STEPS).fill(-1);
  const nearest = new Float32Array(STEPS).fill(Infinity);
  // A whole step either side closes the small gaps that an uneven antenna leaves.
  const reach = (Math.min(stepDeg, 5) * STEPS) / 360;
  for (const [ray, middleDeg] of middles.entries()) {
    const middle = (clockwise(0, middleDeg) * STEPS) / 360;
    for (let step = Math.floor(middle - reach); step < middle + reach; step++) {
      const [at, distance] = [(step + STEPS) % STEPS, Math.abs(step + 0.5 - middle)];
      if (distance < nearest[at]!) [rays[at], nearest[at]] = [ray, distance];
    }
  }
  return (bearingDeg) => rays[Math.floor(((bearingDeg + 360) * STEPS) / 360) % STEPS]!;
}
