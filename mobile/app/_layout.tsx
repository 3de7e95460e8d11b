import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import '../state/language.ts';
import { ServerData } from '../state/ServerData.tsx';
import { FONT_FILES, PAPER_THEME, useScheme } from '../theme/index.ts';
import { ToastHost } from '../ui/Toast.tsx';

export default function RootLayout(): ReactElement | null {
  const scheme = useScheme();
  const [fontsReady] = useFonts(FONT_FILES);
  if (!fontsReady) return null;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ServerData>
        <PaperProvider theme={PAPER_THEME[scheme]}>
          <Stack screenOptions={{ headerShown: false }} />
          <ToastHost />
        </PaperProvider>
      </ServerData>
    </GestureHandlerRootView>
  );
}
