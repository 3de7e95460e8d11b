import type { TextStyle } from 'react-native';

export const gap = {
  xs: 4,
  sm: 8,
  md: 12,
  float: 14,
  gutter: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
} as const;
export const corner = { field: 10, menu: 12, card: 24, pill: 999 } as const;

/** The least size of anything pressable. */
export const TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 52;
/** The widest that a column of text and cards gets, on a tablet or in a browser. */
export const PAGE_WIDTH = 560;
export const PRESSED_OPACITY = 0.6;

export const depth = {
  card: '0 10px 22px rgba(12, 37, 71, 0.16)',
  control: '0 4px 14px rgba(12, 37, 71, 0.13)',
} as const;

export const motionMs = { ease: 180, ring: 2400 } as const;

export const face = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typeScale = {
  title: { fontFamily: face.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: face.semibold, fontSize: 27, lineHeight: 33 },
  value: { fontFamily: face.bold, fontSize: 21, lineHeight: 26, fontVariant: ['tabular-nums'] },
  body: { fontFamily: face.regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: face.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: face.semibold, fontSize: 14, lineHeight: 18, fontVariant: ['tabular-nums'] },
  caption: { fontFamily: face.regular, fontSize: 12.5, lineHeight: 17 },
  group: {
    fontFamily: face.bold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 13 * 0.14,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Text on the map grows less than elsewhere, so that some map is left to read. */
export const MAP_TEXT_SCALE = 1.3;
export const PANEL_TEXT_SCALE = 1.6;
