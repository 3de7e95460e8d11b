import { StyleSheet, useColorScheme } from 'react-native';

import { COLOURS, type Colours, type Scheme } from './palettes.ts';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColours(): Colours {
  return COLOURS[useScheme()];
}

/** Builds a style sheet once for each palette, and returns the hook that picks the active one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colours: Colours) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(COLOURS.light)),
    dark: StyleSheet.create(build(COLOURS.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
