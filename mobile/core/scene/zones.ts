import type { Zones } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { byZoom, INSTANT, ROUND, sourceOf, type Group, type MapTheme } from './group.ts';

const zoneSource = weakMapMemoize((zones: Zones | null) => sourceOf(zones?.features ?? []));

/** Where a storm may pass within the hour. The zones are nested, so their tints add up. */
export const zonesGroup = weakMapMemoize(
  (zones: Zones | null, theme: MapTheme, shown: boolean): Group => ({
    id: 'chance',
    source: zoneSource(zones),
    below: theme.weatherBelow,
    layers: [
      {
        id: 'chance-fill',
        type: 'fill',
        paint: {
          'fill-color': theme.chanceTint,
          'fill-antialias': false,
          'fill-opacity': shown ? 1 : 0,
          'fill-opacity-transition': INSTANT,
        },
      },
      {
        id: 'chance-line',
        type: 'line',
        layout: ROUND,
        paint: {
          'line-color': theme.chance,
          'line-width': byZoom(
            ['step', ['get', 'percent'], 0.5, 40, 0.7, 60, 0.9],
            ['step', ['get', 'percent'], 1, 40, 1.5, 60, 2],
          ),
          'line-opacity': shown ? 0.6 : 0,
          'line-opacity-transition': INSTANT,
        },
      },
    ],
  }),
);
