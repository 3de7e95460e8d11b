import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapTheme } from './group.ts';

export function textPaint(theme: MapTheme): SymbolLayerSpecification['paint'] {
  return { 'text-color': theme.ink, 'text-halo-color': theme.halo, 'text-halo-width': 2 };
}

/** Stretches a symbol's picture around its text. */
export function onPlate(marginPx: number): SymbolLayerSpecification['layout'] {
  return {
    'icon-text-fit': 'both',
    'icon-text-fit-padding': [marginPx, marginPx + 4, marginPx, marginPx + 4],
    'icon-padding': 1,
  };
}

type Part = 'fill' | 'line' | 'circle' | 'circle-stroke' | 'icon' | 'text' | 'raster';

/** An opacity that changes at once, so that a mark keeps step with the slider. */
export function opacityOf(opacity: number, ...parts: Part[]): object {
  return Object.fromEntries(
    parts.flatMap((part) => [
      [`${part}-opacity`, opacity],
      [`${part}-opacity-transition`, { duration: 0, delay: 0 }],
    ]),
  );
}
