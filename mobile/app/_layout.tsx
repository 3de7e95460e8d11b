import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '../state/device/language.ts';
import { openStoredState, useStorageStatus, useStored } from '../state/device/stored.ts';
import { sync } from '../state/device/sync.ts';
import { ServerData } from '../state/platform/ServerData.tsx';
import { pushChannel } from '../state/push/channel';
import { useKeptChoices } from '../state/radar/keptChoices.ts';
import { RadarSync } from '../state/radar/RadarSync.tsx';
import { FONT_FILES } from '../theme/index.ts';
import { showToast, ToastHost } from '../ui/kit/Toast.tsx';
import { AppFault, ScreenFault } from '../ui/shell/ScreenFault.tsx';
import { Services } from '../ui/shell/Services.tsx';
import { Themed } from '../ui/shell/Themed.tsx';
import { UnreadableState } from '../ui/shell/UnreadableState.tsx';

void SplashScreen.preventAutoHideAsync();

// The server may confirm an erasure much later, over any screen. Until then its pushes name places.
useStored.subscribe((state, before) => {
  if (state.erasing || !before.erasing) return;
  pushChannel.dismissAll().catch(console.warn);
  showToast(i18n.t('data.erase.done'));
});

export const ErrorBoundary = AppFault;
export const unstable_settings = { screenErrorBoundary: ScreenFault };

function Screens(): ReactElement {
  const onboarded = useStored((state) => state.onboarded);
  // An alert that is heard before the kept history is read would take its place.
  const restoring = useIsRestoring();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="place" />
          <Stack.Screen name="about" />
          <Stack.Screen name="history" />
          <Stack.Screen name="alert/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      {onboarded && !restoring && <Services />}
    </>
  );
}

export default function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const phase = useStorageStatus((status) => status.phase);
  const choicesRead = useKeptChoices();
  // The system's own font will do: an alert must not wait on a typeface.
  const ready = (fontsLoaded || fontError !== null) && phase !== 'closed' && choicesRead;

  // Also before onboarding, since an erasure may be waiting.
  useEffect(() => void openStoredState().then(sync), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ServerData>
        <RadarSync />
        <Themed>
          {phase === 'open' ? <Screens /> : <UnreadableState />}
          <ToastHost />
        </Themed>
      </ServerData>
    </GestureHandlerRootView>
  );
}
