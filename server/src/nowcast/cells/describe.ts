import {
  HORIZON_MINUTES,
  INTENSITY_DBZ,
  RADIANS_PER_DEGREE,
  roundDegrees,
  SLOT_MS,
  toIso,
  TRACK_MINUTES,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

import { latOf, lonOf, pixelKm } from '../../radar/grid.ts';
import type { MovingRegion } from '../tracking/follow.ts';
import type { Sighting, Tracked } from '../tracking/trackerState.ts';
import { outlineOf } from './outline.ts';

/** Slower than this is within the noise of the motion, and is reported as standing still. */
const STILL_KMH = 2;
/** A change of this much in peak and area together, over up to 15 minutes, is a trend. */
const TREND_DB = 2.5;
/** One step of the radar's own scale. Holding a cell that has really weakened adds false alarms. */
const HYSTERESIS_DB = 0.5;

function trendOf(sightings: readonly Sighting[]): StormCell['trend'] {
  if (sightings.length === 1) return 'new';
  const [first, last] = [sightings[0]!, sightings.at(-1)!];
  const changeDb = last.maxDbz - first.maxDbz + 5 * Math.log10(last.areaKm2 / first.areaKm2);
  return Math.abs(changeDb) < TREND_DB ? 'steady' : changeDb > 0 ? 'growing' : 'weakening';
}

export function describe({ id, sightings }: Tracked, region: MovingRegion): StormCell {
  const { pixels, col, row, east, south, coreDbz, motionUnknown } = region;
  const [now, before] = [sightings.at(-1)!, sightings.at(-2)];
  // A level rises at once, but falls a frame late while the peak is still at its threshold.
  const held =
    before &&
    now.timeMs - before.timeMs <= SLOT_MS &&
    before.level > now.level &&
    now.maxDbz >= INTENSITY_DBZ[before.level] - HYSTERESIS_DB;
  const speedKmh = Math.hypot(east, south) * pixelKm(row) * 60;
  const moving = speedKmh >= STILL_KMH;
  const start = { lat: latOf(row), lon: lonOf(col) };
  const end = moving
    ? { lat: latOf(row + south * HORIZON_MINUTES), lon: lonOf(col + east * HORIZON_MINUTES) }
    : start;
  // Straight in degrees, which lets the alert check treat the whole track as one leg.
  const at = (minutes: number): Point => ({
    lat: roundDegrees(start.lat + ((end.lat - start.lat) * minutes) / HORIZON_MINUTES),
    lon: roundDegrees(start.lon + ((end.lon - start.lon) * minutes) / HORIZON_MINUTES),
  });
  return {
    id,
    frameTime: toIso(now.timeMs),
    centroidLat: at(0).lat,
    centroidLon: at(0).lon,
    polygon: outlineOf(pixels),
    intensity: held ? before.level : now.level,
    maxDbz: now.maxDbz,
    coreDbz,
    trend: trendOf(sightings),
    directionDeg: moving
      ? Math.round(Math.atan2(east, -south) / RADIANS_PER_DEGREE + 360) % 360
      : 0,
    speedKmh: moving ? Math.round(speedKmh * 10) / 10 : 0,
    ...(motionUnknown && { motionUnknown }),
    track: TRACK_MINUTES.map((minutes) => ({ minutes, ...at(minutes) })),
  };
}
