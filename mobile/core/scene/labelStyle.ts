import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { INSTANT } from './group.ts';

/** Stretches a symbol's picture around its text. */
export function onPlate(marginPx: number): SymbolLayerSpecification['layout'] {
  return {
    'icon-text-fit': 'both',
    'icon-text-fit-padding': [marginPx, marginPx + 4, marginPx, marginPx + 4],
    'icon-padding': 1,
    'text-max-width': 14,
  };
}

export function symbolOpacity(shown: boolean): SymbolLayerSpecification['paint'] {
  return {
    'text-opacity': shown ? 1 : 0,
    'icon-opacity': shown ? 1 : 0,
    'text-opacity-transition': INSTANT,
    'icon-opacity-transition': INSTANT,
  };
}
