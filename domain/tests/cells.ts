import { INTENSITY_DBZ, offsetByKm, toIso, TRACK_MINUTES, type StormCell } from '../src/index.ts';

export const NOON = Date.parse('2026-07-11T12:00:00Z');
export const TURIN = { lat: 45.0705, lon: 7.6868 };

/** A round cell on a straight track. */
export function roundCell({
  id = 'cell',
  at = TURIN,
  radiusKm = 4,
  intensity = 3,
  speedKmh = 40,
  directionDeg = 90,
  timeMs = NOON,
  vertices = 32,
} = {}): StormCell {
  const towards = (km, degrees) =>
    offsetByKm(
      at,
      km * Math.sin((degrees * Math.PI) / 180),
      km * Math.cos((degrees * Math.PI) / 180),
    );
  const ring = Array.from({ length: vertices + 1 }, (_, i) =>
    towards(radiusKm, (-360 * (i % vertices)) / vertices),
  );
  return {
    id,
    frameTime: toIso(timeMs),
    centroidLat: at.lat,
    centroidLon: at.lon,
    polygon: { type: 'Polygon', coordinates: [ring.map(({ lat, lon }) => [lon, lat])] },
    intensity,
    maxDbz: INTENSITY_DBZ[intensity] + 2,
    trend: 'steady',
    directionDeg,
    speedKmh,
    track: TRACK_MINUTES.map((minutes) => ({
      minutes,
      ...towards((speedKmh * minutes) / 60, directionDeg),
    })),
  };
}
