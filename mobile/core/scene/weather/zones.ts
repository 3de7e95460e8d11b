import type { Zones } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { byZoom, ROUND, sourceOf, type Group, type MapTheme } from '../group.ts';
import { opacityOf } from '../paint.ts';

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
          ...opacityOf(shown ? 1 : 0, 'fill'),
        },
      },
      {
        id: 'chance-line',
        type: 'line',
        layout: ROUND,
        paint: {
          'line-color': theme.chance,
          'line-width': byZoom(0.6, 1.5),
          ...opacityOf(shown ? 0.75 : 0, 'line'),
        },
      },
    ],
  }),
);
