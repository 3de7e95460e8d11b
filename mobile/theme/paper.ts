import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLOURS, type Colours, type Scheme } from './palettes.ts';
import { face, typeScale } from './tokens.ts';

// Each weight is its own font family, so a weight on top would embolden it again.
const plain = { fontWeight: 'normal', letterSpacing: 0 } as const;
const fonts = {
  ...configureFonts({ config: { ...plain, fontFamily: face.regular } }),
  labelLarge: { ...typeScale.row, ...plain },
  headlineSmall: { ...typeScale.value, ...plain },
};

function themeOf(base: MD3Theme, c: Colours): MD3Theme {
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: c.accentText,
      onPrimary: c.onAccent,
      primaryContainer: c.accentWash,
      onPrimaryContainer: c.accentText,
      secondary: c.accentText,
      onSecondary: c.onAccent,
      secondaryContainer: c.accentWash,
      onSecondaryContainer: c.accentText,
      tertiary: c.accentText,
      onTertiary: c.onAccent,
      tertiaryContainer: c.accentWash,
      onTertiaryContainer: c.accentText,
      background: c.page,
      onBackground: c.body,
      surface: c.card,
      onSurface: c.heading,
      surfaceVariant: c.inset,
      onSurfaceVariant: c.secondary,
      surfaceDisabled: c.divider,
      onSurfaceDisabled: c.faint,
      outline: c.faint,
      outlineVariant: c.divider,
      inverseSurface: c.threatFrom,
      inverseOnSurface: c.onThreat,
      inversePrimary: COLOURS.dark.accentText,
      error: c.danger,
      backdrop: c.backdrop,
      elevation: {
        level0: 'transparent',
        level1: c.card,
        level2: c.card,
        level3: c.card,
        level4: c.card,
        level5: c.card,
      },
    },
  };
}

export const PAPER_THEME: Readonly<Record<Scheme, MD3Theme>> = {
  light: themeOf(MD3LightTheme, COLOURS.light),
  dark: themeOf(MD3DarkTheme, COLOURS.dark),
};
