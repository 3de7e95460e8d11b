import { HORIZON_SLOTS, MINUTE_MS, packChance, SLOT_MINUTES } from '@storm-alert/domain';

import { bilinear, speedAt, type EchoMotion } from '../nowcast/motion/motionField.ts';
import { decodeDbz, isEcho, type Observation } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { BLOCK_PX, blockMeans, blur, PLANE, type Plane } from './plane.ts';

const { width, height, size } = PLANE;
const worthOf = (worth: (dbz: number) => number): Float32Array =>
  Float32Array.from({ length: 256 }, (_, code) => (isEcho(code) ? worth(decodeDbz(code)) : 0));
const WEIGHT = worthOf((dbz) => (dbz < 25 ? 0 : 1 / (1 + Math.exp((44 - dbz) / 2.2))));
const HEAVY = worthOf((dbz) => Number(dbz >= 35));

function carry(plane: Plane, [east, south]: Plane[], minutes: number): Plane {
  return plane.map((_, i) => {
    const [col, row] = [i % width, Math.floor(i / width)];
    let [x, y] = [col, row];
    for (let round = 0; round < 3; round++) {
      const atX = Math.max(0, Math.min(width - 1.001, x));
      const atY = Math.max(0, Math.min(height - 1.001, y));
      x = col - minutes * bilinear(east!, width, atX, atY);
      y = row - minutes * bilinear(south!, width, atX, atY);
    }
    return x >= 0 && x < width - 1 && y >= 0 && y < height - 1 ? bilinear(plane, width, x, y) : 0;
  });
}

/** The chance of a storm in the hour after the last frame of `history`, as `chanceAt` reads it. */
export function chancePlanesOf(history: readonly Observation[], motion: EchoMotion): Uint8Array {
  const { timeMs, field } = history.at(-1)!;
  const past = history.find((frame) => frame.timeMs >= timeMs - 20 * MINUTE_MS)!;
  const wind = [motion.east, motion.south].map((component) =>
    new Float32Array(size).map(
      (_, i) =>
        speedAt(
          component,
          Math.min(GRID.width - 1, ((i % width) + 0.5) * BLOCK_PX),
          Math.min(GRID.height - 1, (Math.floor(i / width) + 0.5) * BLOCK_PX),
        ) / BLOCK_PX,
    ),
  );
  const now = blur(blockMeans(field, HEAVY), 20);
  const minutesAgo = (timeMs - past.timeMs) / MINUTE_MS;
  const then = carry(blur(blockMeans(past.field, HEAVY), 20), wind, minutesAgo);
  const weight = blockMeans(field, WEIGHT).map(
    (value, i) => value * Math.max(1 / 3, Math.min(3, (now[i]! + 0.01) / (then[i]! + 0.01))),
  );
  const threats = Array.from({ length: HORIZON_SLOTS }, (_, stop) => {
    const hours = ((stop + 1) * SLOT_MINUTES) / 60;
    return carry(blur(weight, 1.5 + 8 * hours), wind, 60 * hours).map(
      (value) => value / Math.sqrt(hours),
    );
  });
  const chanceOf = (threat: number): number => threat && 1 - Math.exp(-1.55 * threat ** 0.78);
  return packChance({
    ...PLANE,
    at: threats.map((plane) => plane.map(chanceOf)),
    hour: weight.map((_, i) =>
      chanceOf(Math.sqrt(threats.reduce((sum, plane) => sum + plane[i]! ** 2, 0))),
    ),
  });
}
