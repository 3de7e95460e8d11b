import { COLOURS, NAVY, WHITE } from './palettes.ts';

/** For each scheme: the bundled map's ground, and what is drawn over any base map. */
export const MAP_COLOURS = {
  light: {
    ground: {
      land: '#DCE9D2',
      water: '#BFD6E4',
      road: '#F7FAF2',
      border: '#6C8296',
      name: '#33496A',
      halo: 'rgba(255, 255, 255, 0.8)',
    },
    marks: { ink: NAVY, halo: WHITE, accent: COLOURS.light.accentText, arrow: 'arrow-light' },
  },
  dark: {
    ground: {
      land: '#152B4A',
      water: '#071329',
      road: '#243E62',
      border: '#7C97B8',
      name: '#C9D7E8',
      halo: 'rgba(7, 19, 41, 0.85)',
    },
    marks: {
      ink: WHITE,
      halo: COLOURS.dark.page,
      accent: COLOURS.dark.accentText,
      arrow: 'arrow-dark',
    },
  },
} as const;
