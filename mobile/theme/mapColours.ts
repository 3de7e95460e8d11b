import { INTENSITY_COLOUR, INTENSITY_COLOUR_ON_DARK } from '@storm-alert/domain';

import { COLOURS, NAVY, WHITE } from './palettes.ts';

/** For each scheme: the bundled map's ground, with no blue in it, and what is drawn over any base map. */
export const MAP_COLOURS = {
  light: {
    ground: {
      land: '#F6F2E9',
      water: '#DADEE0',
      road: 'rgba(96, 78, 52, 0.3)',
      shore: 'rgba(40, 52, 70, 0.55)',
      border: '#6F7480',
      name: '#2B3C57',
      halo: 'rgba(255, 255, 255, 0.85)',
    },
    marks: {
      ink: NAVY,
      halo: WHITE,
      accent: COLOURS.light.accentText,
      boundary: 'rgba(12, 37, 71, 0.34)',
      levels: INTENSITY_COLOUR,
      outlines: { 1: '#A8900E', 2: '#A85800', 3: '#8A0F14', 4: '#45043C' },
      haze: WHITE,
      rainOpacity: 0.85,
      chance: '#A8432A',
      chanceTint: 'rgba(255, 132, 84, 0.12)',
      arrow: 'arrow-light',
      veryStrongPin: 'pin-4',
      plates: { plain: 'plate-light', selected: 'plate-dark' },
    },
  },
  dark: {
    ground: {
      land: '#1D2431',
      water: '#0E1219',
      road: 'rgba(226, 235, 245, 0.2)',
      shore: 'rgba(226, 235, 245, 0.45)',
      border: '#8C97A8',
      name: '#DCE4EF',
      halo: 'rgba(14, 18, 25, 0.85)',
    },
    marks: {
      ink: WHITE,
      halo: COLOURS.dark.page,
      accent: COLOURS.dark.accentText,
      boundary: 'rgba(226, 235, 245, 0.34)',
      levels: INTENSITY_COLOUR_ON_DARK,
      outlines: { 1: '#EFE28E', 2: '#FFBE6B', 3: '#FF8F8A', 4: '#FFD9FF' },
      haze: '#CDD2DE',
      rainOpacity: 0.7,
      chance: '#F5AE94',
      chanceTint: 'rgba(255, 110, 90, 0.085)',
      arrow: 'arrow-dark',
      veryStrongPin: 'pin-4-dark',
      plates: { plain: 'plate-dark', selected: 'plate-light' },
    },
  },
} as const;
