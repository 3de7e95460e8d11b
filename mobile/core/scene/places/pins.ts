import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Point } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { HERE_ID, SPOT_ID, type Report } from '../../outlook/report.ts';
import { pointFeature, sourceOf, type Group, type MapTheme } from '../group.ts';
import { onPlate, textPaint } from '../paint.ts';

/** From further out, only a threatened place is named. */
const NAMES_ZOOM = 7;

export interface Pin extends Point {
  id: string;
  /** One of `MAP_IMAGES`. */
  image: string;
  label: string;
  /** It is drawn larger, and its label on a plate. */
  threatened: boolean;
}

/** A storm is at its ring or on a track into it, or the chance is high enough to have a time. */
export function isThreatened({ words }: Report): boolean {
  return words.mood === 'threat' || words.brief !== undefined;
}

function pinOf(report: Report): Pin {
  const { id, name, lat, lon } = report.place;
  const { mood, level, brief } = report.words;
  const state = mood === 'threat' ? level : mood;
  return {
    id,
    lat,
    lon,
    image: `pin-${id === SPOT_ID ? 'spot' : state}`,
    label: [name, brief].filter(Boolean).join('\n'),
    threatened: isThreatened(report),
  };
}

/**
 * Each place's state as a pin: the panel's place first, then the others by their rank. The
 * position has its dot, and a pin only while it is threatened.
 */
export function pinsOf(reports: readonly Report[], chosen: Report | undefined): Pin[] {
  const ranked = [...reports].sort((a, b) => b.rank - a.rank);
  return [...new Set(chosen && [chosen, ...ranked])]
    .map(pinOf)
    .filter(({ id, threatened }) => id !== HERE_ID || threatened);
}

const THREATENED: ExpressionSpecification = ['get', 'threatened'];

/**
 * Earlier pins lie on top, and have the first claim to a label. A threatened place's label may
 * cover a calm pin, but never a threatened one, which is drawn again over the labels. Those have a
 * source of their own, so that pins still draw when a phone lacks the font.
 */
export const pinGroups = weakMapMemoize((pins: readonly Pin[], theme: MapTheme): Group[] => {
  const source = sourceOf(pins.map((pin, rank) => pointFeature(pin, { ...pin, rank })));
  const layout: SymbolLayerSpecification['layout'] = {
    'icon-image': ['match', ['get', 'image'], 'pin-4', theme.veryStrongPin, ['get', 'image']],
    'icon-anchor': 'bottom',
    'icon-size': ['case', THREATENED, 0.32, 0.26],
    'icon-allow-overlap': true,
    'icon-padding': 0,
    'symbol-sort-key': ['-', 0, ['get', 'rank']],
  };
  const label: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'label'],
    'text-font': theme.font,
    'text-size': 12.5,
    'text-anchor': 'bottom',
    'text-max-width': 14,
    'text-line-height': 1.15,
    'symbol-sort-key': ['get', 'rank'],
  };
  const labels: Group['layers'] = [
    {
      id: 'pin-names',
      type: 'symbol',
      minzoom: NAMES_ZOOM,
      filter: ['!', THREATENED],
      layout: { ...label, 'text-radial-offset': 2.5 },
      paint: { ...textPaint(theme), 'text-color': theme.accent },
    },
    {
      id: 'pin-threats',
      type: 'symbol',
      filter: ['all', THREATENED, ['!=', ['get', 'label'], '']],
      layout: {
        ...label,
        ...onPlate(4),
        'icon-image': theme.plates.selected,
        'text-radial-offset': 3.7,
      },
      paint: { 'text-color': theme.halo },
    },
  ];
  const onTop = { filter: THREATENED, layout: { ...layout, 'icon-ignore-placement': true } };
  return [
    { id: 'pins', source, layers: [{ id: 'pins', type: 'symbol', layout }] },
    { id: 'pin-labels', source, layers: labels },
    { id: 'pins-on-top', source, layers: [{ id: 'pins-on-top', type: 'symbol', ...onTop }] },
  ];
});
