import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from '@storm-alert/domain';
import type { File } from 'h5wasm/node';

import { NO_ECHO, UNOBSERVED, type Field } from './field.ts';
import { GRID, latOf, lonOf } from './grid.ts';
import { checkPixelCount } from './limits.ts';
import { attribute, numberIn, reflectivityLayers } from './odimFile.ts';

/** A beam bends towards the ground as if the earth were a third larger. */
const EFFECTIVE_EARTH_KM = (4 / 3) * 6371;

interface Sweep {
  elevationRad: number;
  firstRayDeg: number;
  firstBinKm: number;
  binKm: number;
  rays: number;
  bins: number;
  codes: Uint8Array;
}

export interface Volume {
  site: Point;
  sweeps: Sweep[];
}

export function readVolume(file: File): Volume {
  // Every bin of a sweep was scanned.
  const layers = reflectivityLayers(file, NO_ECHO);
  checkPixelCount(layers.reduce((sum, { rows, columns }) => sum + rows * columns, 0));
  return {
    site: { lat: numberIn(file, 'lat', 'where'), lon: numberIn(file, 'lon', 'where') },
    sweeps: layers.map(({ dataset, data, rows, columns, codeOf }) => {
      const where = (name: string): number => numberIn(file, name, `${dataset}/where`);
      const raw = data.value as ArrayLike<number>;
      return {
        elevationRad: where('elangle') * RADIANS_PER_DEGREE,
        firstRayDeg: Number(attribute(file, 'astart', `${dataset}/how`, 'how') ?? 0),
        firstBinKm: where('rstart'),
        binKm: where('rscale') / 1000,
        rays: rows,
        bins: columns,
        codes: new Uint8Array(raw.length).map((_, i) => codeOf(raw[i]!)),
      };
    }),
  };
}

function azimuthDeg(from: Point, to: Point): number {
  const [lat1, lat2] = [from.lat * RADIANS_PER_DEGREE, to.lat * RADIANS_PER_DEGREE];
  const east = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const north = Math.cos(lat1) * Math.sin(lat2) - Math.sin(lat1) * Math.cos(lat2) * Math.cos(east);
  return Math.atan2(Math.sin(east) * Math.cos(lat2), north) / RADIANS_PER_DEGREE;
}

/** The strongest echo above a point, from the nearest bin of each sweep. */
export function columnMaximum({ site, sweeps }: Volume, point: Point): number {
  const arc = haversineKm(site, point) / EFFECTIVE_EARTH_KM;
  const azimuth = azimuthDeg(site, point);
  let strongest = -1;
  for (const { elevationRad, firstRayDeg, firstBinKm, binKm, rays, bins, codes } of sweeps) {
    const bin = Math.floor(
      ((EFFECTIVE_EARTH_KM * Math.sin(arc)) / Math.cos(elevationRad + arc) - firstBinKm) / binKm,
    );
    if (!(bin >= 0 && bin < bins)) continue;
    const code =
      codes[(Math.floor(((azimuth - firstRayDeg + 720) / 360) * rays) % rays) * bins + bin]!;
    if (code !== UNOBSERVED && code > strongest) strongest = code;
  }
  return strongest < 0 ? UNOBSERVED : strongest;
}

export function volumeField(volume: Volume): Field {
  const rangeKm = Math.max(
    ...volume.sweeps.map(({ firstBinKm, bins, binKm }) => firstBinKm + bins * binKm),
  );
  const field = new Uint8Array(GRID.size).fill(UNOBSERVED);
  for (let row = 0; row < GRID.height; row++) {
    const lat = latOf(row + 0.5);
    if (Math.abs(lat - volume.site.lat) * KM_PER_DEGREE > rangeKm) continue;
    for (let col = 0; col < GRID.width; col++) {
      field[row * GRID.width + col] = columnMaximum(volume, { lat, lon: lonOf(col + 0.5) });
    }
  }
  if (field.every((code) => code === UNOBSERVED))
    throw new Error('its radar does not reach the area');
  return field;
}
