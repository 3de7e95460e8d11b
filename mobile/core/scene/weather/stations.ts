import type { StationTemp } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { pointFeature, sourceOf, type Group, type MapTheme } from '../group.ts';
import { textPaint } from '../paint.ts';

export const STATIONS_ZOOM = 11;

export function temperatureLabel(tempC: number): string {
  const tenths = Math.round(tempC * 10);
  return `${tenths < 0 ? '−' : ''}${(Math.abs(tenths) / 10).toFixed(1)}°`;
}

export const stationsGroup = weakMapMemoize(
  (stations: readonly StationTemp[], theme: MapTheme): Group => ({
    id: 'stations',
    source: sourceOf(
      stations.map((station) => pointFeature(station, { text: temperatureLabel(station.tempC) })),
    ),
    layers: [
      {
        id: 'station-temperatures',
        type: 'symbol',
        minzoom: STATIONS_ZOOM,
        layout: {
          'text-field': ['get', 'text'],
          'text-font': theme.font,
          'text-size': 17,
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 1.3,
        },
        paint: textPaint(theme),
      },
    ],
  }),
);
