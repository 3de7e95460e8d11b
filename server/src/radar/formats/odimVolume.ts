import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from '@storm-alert/domain';

import { encodeDbz, higher, isEcho, UNOBSERVED, type Picture } from '../field.ts';
import { GRID, latOf, lonOf } from '../grid.ts';
import { isSpike } from '../spikes.ts';
import { odimVersion, type OdimNode } from './odimFile.ts';
import { checkLength, reflectivityLayers, type OdimLayer } from './odimLayers.ts';
import { rayFinder } from './odimRays.ts';

/** A beam bends towards the ground as if the earth were a third larger. */
const EFFECTIVE_EARTH_KM = (4 / 3) * 6371;
/** Real sweeps start within 2 km of the radar. */
const FURTHEST_START_KM = 30;
const BIN_KM = { least: 0.01, most: 10 };
/** Sweeps closer than this look through the same air, and see the same clutter. */
const SAME_ELEVATION_RAD = 0.15 * RADIANS_PER_DEGREE;
/** How far one sweep may stand above the next in a storm: 10 dB, in a field's codes. */
const MOST_ABOVE_SECOND = 20;
/** Heavy rain reaches at least this far above the radar, so any lower beam should see it too. */
const HEAVY_RAIN = { leastCode: encodeDbz(30), leastDepthKm: 4 };

interface Sweep {
  elevationRad: number;
  rayAt: (bearingDeg: number) => number;
  firstBinKm: number;
  binKm: number;
  bins: number;
  codes: Uint8Array;
}

export interface Volume {
  site: Point;
  sweeps: Sweep[];
}

function sweepOf(layer: OdimLayer, version: number): Sweep {
  const { node, rows, columns, codeOf } = layer;
  checkLength(layer, 'nrays', rows);
  checkLength(layer, 'nbins', columns);
  // ODIM 2.4 changed this from kilometres to metres.
  const firstBinKm = node.number('where/rstart') / (version >= 2.4 ? 1000 : 1);
  if (Math.abs(firstBinKm) > FURTHEST_START_KM)
    throw new Error(`its where/rstart, read as ODIM ${version} says, is ${firstBinKm} km`);
  const binKm = node.number('where/rscale') / 1000;
  if (binKm < BIN_KM.least || binKm > BIN_KM.most)
    throw new Error(`its where/rscale gives bins of ${binKm} km`);
  const raw = layer.read();
  const codes = new Uint8Array(raw.length);
  for (let i = 0; i < codes.length; i++) codes[i] = codeOf(raw[i]!);
  const elevationRad = node.number('where/elangle') * RADIANS_PER_DEGREE;
  return { elevationRad, rayAt: rayFinder(layer), firstBinKm, binKm, bins: columns, codes };
}

export function readVolume(root: OdimNode): Volume {
  const layers = reflectivityLayers(root);
  return {
    site: { lat: root.number('where/lat'), lon: root.number('where/lon') },
    sweeps: layers
      .map((layer) => sweepOf(layer, odimVersion(root)))
      .sort((a, b) => a.elevationRad - b.elevationRad),
  };
}

function azimuthDeg(from: Point, to: Point): number {
  const [lat1, lat2] = [from.lat * RADIANS_PER_DEGREE, to.lat * RADIANS_PER_DEGREE];
  const east = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const north = Math.cos(lat1) * Math.sin(lat2) - Math.sin(lat1) * Math.cos(lat2) * Math.cos(east);
  return Math.atan2(Math.sin(east) * Math.cos(lat2), north) / RADIANS_PER_DEGREE;
}

/** What the sweeps' nearest bins show above a point. */
interface Column {
  /** The two strongest echoes, at different elevations. */
  first: number;
  second: number;
  /** The strongest is in the lowest beam, and another passes low enough to check it. */
  atGround: boolean;
}

export function columnAt({ site, sweeps }: Volume, point: Point): Column {
  const arc = haversineKm(site, point) / EFFECTIVE_EARTH_KM;
  const azimuth = azimuthDeg(site, point);
  let first = UNOBSERVED;
  let second = UNOBSERVED;
  let firstRad = Infinity;
  let isChecked = false;
  const lowestRad = sweeps[0]!.elevationRad + SAME_ELEVATION_RAD;
  for (const { elevationRad, rayAt, firstBinKm, binKm, bins, codes } of sweeps) {
    const bin = Math.floor(
      ((EFFECTIVE_EARTH_KM * Math.sin(arc)) / Math.cos(elevationRad + arc) - firstBinKm) / binKm,
    );
    const ray = bin >= 0 && bin < bins ? rayAt(azimuth) : -1;
    if (ray < 0) continue;
    const code = codes[ray * bins + bin]!;
    const heightKm = EFFECTIVE_EARTH_KM * arc * (elevationRad + arc / 2);
    isChecked ||= elevationRad > lowestRad && heightKm < HEAVY_RAIN.leastDepthKm;
    const isStrongest = higher(first, code) !== first;
    if (Math.abs(elevationRad - firstRad) > SAME_ELEVATION_RAD)
      second = higher(second, isStrongest ? first : code);
    if (isStrongest) {
      first = code;
      firstRad = elevationRad;
    }
  }
  return { first, second, atGround: isChecked && firstRad <= lowestRad };
}

/**
 * The strongest echo above each pixel. Clutter and interference show at one elevation only, so heavy
 * echo that lies at the ground, or is a narrow spike, counts only as far as another sweep confirms it.
 */
export function volumePicture(volume: Volume): Required<Picture> {
  const rangeKm = Math.max(
    ...volume.sweeps.map(({ firstBinKm, bins, binKm }) => firstBinKm + bins * binKm),
  );
  const field = new Uint8Array(GRID.size).fill(UNOBSERVED);
  const confirmed = new Uint8Array(GRID.size);
  const unconfirmed = new Map<number, Column>();
  for (let row = 0; row < GRID.height; row++) {
    const lat = latOf(row + 0.5);
    if (Math.abs(lat - volume.site.lat) * KM_PER_DEGREE > rangeKm) continue;
    for (let col = 0; col < GRID.width; col++) {
      const i = row * GRID.width + col;
      const column = columnAt(volume, { lat, lon: lonOf(col + 0.5) });
      const { first, second } = column;
      field[i] = first;
      if (isEcho(second)) confirmed[i] = Math.min(first, second + MOST_ABOVE_SECOND);
      if (first >= HEAVY_RAIN.leastCode && first > second + MOST_ABOVE_SECOND)
        unconfirmed.set(i, column);
    }
  }
  if (field.every((code) => code === UNOBSERVED))
    throw new Error('its radar does not reach the area');
  const doubted = [...unconfirmed].filter(([i, { atGround }]) => atGround || isSpike(field, i));
  for (const [i, { second }] of doubted) field[i] = second;
  return { field, confirmed };
}
