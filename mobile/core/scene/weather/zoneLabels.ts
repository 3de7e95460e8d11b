import { best, courseOf, ZONE_PERCENTS, type StormCell, type Zones } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { isWithin, kmPerPixel, worldPixel, type Pixel } from '../camera/view.ts';
import {
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
  type Viewport,
} from '../group.ts';
import { opacityOf, textPaint } from '../paint.ts';
import type { Pin } from '../places/pins.ts';
import type { Featured } from '../tracks/featured.ts';

/** From further out, the three lines lie too close together for a figure to name one. */
const FIGURES_ZOOM = 6.5;
/** How many points of a zone's line are tried. */
const TRIES = 50;
/** More free room than this is no better. */
const AMPLE_PX = 30;
/** Each point of distance from the middle of the view costs this much room. */
const PULL_TO_MIDDLE = 0.15;
/** The radius that each mark takes up, with its label. */
const RADIUS_PX = { waypoint: 25, pin: 50, figure: 30 };

/**
 * One figure on each of the three lines, where there is most room. Left to itself, the map repeats
 * a line's label and puts it on the storms, where it reads as a storm's own chance.
 */
export const zoneLabelsOf = weakMapMemoize(
  (
    zones: Zones | null,
    cells: readonly StormCell[],
    featured: readonly Featured[],
    pins: readonly Pin[],
    { bounds, zoom }: Viewport,
  ): SceneSource => {
    if (!zones || zoom < FIGURES_ZOOM) return sourceOf([]);
    const [west, south, east, north] = bounds;
    const middle = worldPixel({ lon: (west + east) / 2, lat: (south + north) / 2 }, zoom);
    const taken = [
      ...cells.map(courseOf).map(({ cell: { centroidLat: lat, centroidLon: lon }, extentKm }) => ({
        ...worldPixel({ lat, lon }, zoom),
        radius: extentKm / kmPerPixel(lat, zoom),
      })),
      ...featured.flatMap(({ path }) => path.map((at) => ({ ...at, radius: RADIUS_PX.waypoint }))),
      ...pins
        .map((pin) => worldPixel(pin, zoom))
        .map(({ x, y }) => ({ x, y: y - RADIUS_PX.pin, radius: RADIUS_PX.pin })),
    ];
    const merit = ({ x, y }: Pixel): number =>
      taken.reduce(
        (room, disc) => Math.min(room, Math.hypot(disc.x - x, disc.y - y) - disc.radius),
        AMPLE_PX,
      ) -
      PULL_TO_MIDDLE * Math.hypot(middle.x - x, middle.y - y);

    return sourceOf(
      ZONE_PERCENTS.toReversed().flatMap((percent) => {
        const tries = zones.features
          .filter(({ properties }) => properties.percent === percent)
          .flatMap(({ geometry }) => geometry.coordinates.flat())
          .map(([lon, lat]) => ({ lat, lon }))
          .filter((point) => isWithin(bounds, point))
          .filter((_, index, all) => index % Math.ceil(all.length / TRIES) === 0);
        const point = best(tries, (tried) => merit(worldPixel(tried, zoom)));
        if (!point) return [];
        taken.push({ ...worldPixel(point, zoom), radius: RADIUS_PX.figure });
        return [pointFeature(point, { text: `${percent}%` })];
      }),
    );
  },
);

export const zoneLabelsGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shown: boolean): Group => ({
    id: 'chance-labels',
    source,
    layers: [
      {
        id: 'chance-labels',
        type: 'symbol',
        layout: { 'text-field': ['get', 'text'], 'text-font': theme.font, 'text-size': 12.5 },
        paint: {
          ...textPaint(theme),
          'text-color': theme.chance,
          ...opacityOf(Number(shown), 'text'),
        },
      },
    ],
  }),
);
