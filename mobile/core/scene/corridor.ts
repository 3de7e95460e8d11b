import {
  centroidAt,
  HORIZON_MINUTES,
  KM_PER_DEGREE,
  kmPerDegreeLon,
  SLOT_MINUTES,
  trackErrorKm,
  type StormCell,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { translucent } from './colour.ts';
import { byLevel, byZoom, feature, INSTANT, sourceOf, type Group, type MapTheme } from './group.ts';

const DIRECTIONS = 120;
const SLOTS = HORIZON_MINUTES / SLOT_MINUTES;

/**
 * For each slot, the convex ground that the outline has swept by then, widened by the track's error.
 * In each direction it ends at whichever slot so far reaches furthest.
 */
function sweptRings(cell: StormCell): number[][][] {
  const kmPerLon = kmPerDegreeLon(cell.centroidLat);
  const outline = cell.polygon.coordinates[0]!;
  const rings = Array.from({ length: SLOTS }, (): number[][] => []);
  const slots = rings.map((_, slot) => {
    const minutes = (slot + 1) * SLOT_MINUTES;
    return { ...centroidAt(cell, minutes), errorKm: trackErrorKm(minutes) };
  });
  for (let step = 0; step <= DIRECTIONS; step++) {
    const angle = (2 * Math.PI * (step % DIRECTIONS)) / DIRECTIONS;
    const [east, north] = [Math.cos(angle), Math.sin(angle)];
    const reachKm = ([lon, lat]: number[]): number =>
      lon! * kmPerLon * east + lat! * KM_PER_DEGREE * north;
    const edge = outline.reduce((a, b) => (reachKm(b) > reachKm(a) ? b : a));
    let furthest: number[] = edge;
    slots.forEach(({ lat, lon, errorKm }, slot) => {
      const moved = [
        edge[0] + lon - cell.centroidLon + (errorKm * east) / kmPerLon,
        edge[1] + lat - cell.centroidLat + (errorKm * north) / KM_PER_DEGREE,
      ];
      if (reachKm(moved) > reachKm(furthest)) furthest = moved;
      rings[slot]!.push(furthest);
    });
  }
  return rings;
}

const corridorSource = weakMapMemoize((cell: StormCell | undefined) =>
  sourceOf(
    (cell ? sweptRings(cell) : []).map((ring, slot) =>
      feature(
        { type: 'Polygon', coordinates: [ring] },
        { id: cell!.id, level: cell!.intensity, minutes: (slot + 1) * SLOT_MINUTES },
      ),
    ),
  ),
);

/**
 * Where the selected cell may pass. The slots' fills lie on one another, so it fades with time. It
 * goes under the storms, which keep their colours.
 */
export const corridorGroup = weakMapMemoize(
  (cell: StormCell | undefined, theme: MapTheme, shown: boolean): Group => ({
    id: 'corridor',
    source: corridorSource(cell),
    below: theme.weatherBelow,
    layers: [
      {
        id: 'corridor',
        type: 'fill',
        paint: {
          'fill-color': byLevel((level) => theme.levels[level]),
          'fill-antialias': false,
          'fill-opacity': shown ? theme.corridorOpacity : 0,
          'fill-opacity-transition': INSTANT,
        },
      },
      {
        id: 'corridor-edge',
        type: 'line',
        filter: ['==', ['get', 'minutes'], HORIZON_MINUTES],
        paint: {
          'line-color': byLevel((level) => translucent(theme.outlines[level], 0.55)),
          'line-width': byZoom(0.8, 1.3),
          'line-opacity': shown ? 1 : 0,
          'line-opacity-transition': INSTANT,
        },
      },
    ],
  }),
);
