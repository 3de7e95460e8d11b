import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';

import { COLOURS, PAPER_THEME, useScheme } from '../../theme/index.ts';
import type { IconName } from '../kit/Icon.tsx';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

// The navigator's own ground shows during a transition.
const NAVIGATION_THEME = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLOURS.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLOURS.dark.page } },
};

/** Gives Paper, the navigator and the status bar the active palette. */
export function Themed({ children }: PropsWithChildren): ReactElement {
  const scheme = useScheme();
  return (
    <PaperProvider theme={PAPER_THEME[scheme]} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      <ThemeProvider value={NAVIGATION_THEME[scheme]}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
