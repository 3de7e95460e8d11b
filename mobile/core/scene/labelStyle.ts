import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { INSTANT } from './group.ts';

/** Stretches a symbol's picture around its text. */
export const ON_PLATE = {
  'icon-text-fit': 'both',
  'icon-text-fit-padding': [2, 6, 2, 6],
  'icon-padding': 1,
  'text-max-width': 20,
} satisfies SymbolLayerSpecification['layout'];

export function symbolOpacity(shown: boolean): SymbolLayerSpecification['paint'] {
  return {
    'text-opacity': shown ? 1 : 0,
    'icon-opacity': shown ? 1 : 0,
    'text-opacity-transition': INSTANT,
    'icon-opacity-transition': INSTANT,
  };
}
