import { roundDegrees, type Polygon } from '@storm-alert/domain';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';

import { GRID, latOf, lonOf } from '../../radar/grid.ts';

const MARGIN_PX = 2;
/** About 130 m: too little to see, and it spares two vertices in three. */
const TOLERANCE_PX = 0.15;
/**
 * Each pixel's share in its neighbourhood. With the centre above a half, the contour at a half
 * keeps every pixel's centre on its own side; corners count so that diagonal neighbours stay joined.
 */
const SHARES = [0.04, 0.08, 0.04, 0.08, 0.52, 0.08, 0.04, 0.08, 0.04];

/** Pixels that touch only at a corner are bridged, or they would get an outline each. */
function bridge(inside: Uint8Array, width: number): void {
  for (let i = 0; i + width + 1 < inside.length; i++) {
    const [a, b, c, d] = [inside[i], inside[i + 1], inside[i + width], inside[i + width + 1]];
    if (a === d && b === c && a !== b) inside[a ? i + 1 : i] = 1;
  }
}

/** One smooth counter-clockwise ring around a region's pixels. Holes count as inside. */
export function outlineOf(pixels: readonly number[]): Polygon {
  const cols = pixels.map((i) => i % GRID.width);
  const rows = pixels.map((i) => Math.floor(i / GRID.width));
  const least = (values: number[]): number => values.reduce((a, b) => Math.min(a, b));
  const most = (values: number[]): number => values.reduce((a, b) => Math.max(a, b));
  const [left, top] = [least(cols) - MARGIN_PX, least(rows) - MARGIN_PX];
  const [width, height] = [most(cols) + MARGIN_PX + 1 - left, most(rows) + MARGIN_PX + 1 - top];

  const inside = new Uint8Array(width * height);
  cols.forEach((col, k) => (inside[(rows[k]! - top) * width + col - left] = 1));
  bridge(inside, width);
  const softened = new Array<number>(width * height).fill(0);
  inside.forEach((isInside, i) => {
    if (isInside)
      SHARES.forEach(
        (share, k) => (softened[i + (Math.floor(k / 3) - 1) * width + (k % 3) - 1]! += share),
      );
  });

  const rings = contours()
    .size([width, height])
    .contour(softened, 0.5)
    .coordinates.map(([outer]) => outer!);
  const ring = rings.reduce((a, b) => (a.length >= b.length ? a : b)).slice(1);
  const rounded = ring.map((point, k) => {
    const [before, after] = [ring.at(k - 1)!, ring[(k + 1) % ring.length]!];
    return {
      x: (before[0]! + 2 * point[0]! + after[0]!) / 4,
      y: (before[1]! + 2 * point[1]! + after[1]!) / 4,
    };
  });
  const kept = simplify([...rounded, rounded[0]!], TOLERANCE_PX, true);
  return {
    type: 'Polygon',
    coordinates: [
      kept.map(({ x, y }) => [roundDegrees(lonOf(left + x)), roundDegrees(latOf(top + y))]),
    ],
  };
}
