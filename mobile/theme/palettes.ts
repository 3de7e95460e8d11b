export const NAVY = '#0C2547';
export const WHITE = '#FFFFFF';

const light = {
  page: '#F4EEE3',
  card: WHITE,
  inset: '#FBF8F3',
  heading: NAVY,
  body: '#1F3354',
  secondary: '#4F6885',
  accentFill: '#1C93C4',
  accentText: '#0E6B93',
  /** Text on a fill of `accentText`; `accentFill` is too pale to carry text. */
  onAccent: WHITE,
  accentWash: 'rgba(28, 147, 196, 0.14)',
  divider: 'rgba(12, 37, 71, 0.09)',
  faint: 'rgba(12, 37, 71, 0.28)',
  floating: 'rgba(255, 255, 255, 0.94)',
  backdrop: 'rgba(10, 25, 54, 0.45)',
  warning: '#E9A13B',
  onWarning: NAVY,
  danger: '#B3261E',
  threatFrom: '#16406F',
  threatTo: NAVY,
  onThreat: WHITE,
  onThreatSecondary: 'rgba(226, 235, 245, 0.85)',
};

export type Colours = typeof light;

const dark: Colours = {
  ...light,
  page: '#0A1936',
  card: NAVY,
  inset: '#0A1F3D',
  heading: WHITE,
  body: 'rgba(226, 235, 245, 0.9)',
  secondary: 'rgba(226, 235, 245, 0.75)',
  accentFill: '#5FA3CE',
  accentText: '#8FDCF5',
  onAccent: NAVY,
  accentWash: 'rgba(143, 220, 245, 0.16)',
  divider: 'rgba(255, 255, 255, 0.12)',
  faint: 'rgba(255, 255, 255, 0.34)',
  floating: 'rgba(20, 50, 90, 0.95)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  danger: '#FFB4AB',
  threatFrom: '#23568F',
  threatTo: '#183F6E',
};

export const COLOURS = { light, dark } as const;
export type Scheme = keyof typeof COLOURS;
