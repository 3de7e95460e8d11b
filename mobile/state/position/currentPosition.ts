import { useEffect } from 'react';
import { create } from 'zustand';

import { useLanguage } from '../device/language.ts';
import { changeSettings, useSettings } from '../device/settings.ts';
import { useInForeground } from '../platform/foreground.ts';
import { askWhileUsing, canBecomeAlways, isAllowed, useLocationAccess } from './locationAccess.ts';
import { followInBackground } from './positionTask';

/** Whether positions are reported while the app is closed. Null until that is known. */
export const useFollowsInBackground = create<boolean | null>(() => null);

/** Turns the toggle on if the user allows it. Resolves to whether "always" is left to ask for. */
export async function enableCurrentPosition(): Promise<boolean> {
  const access = await askWhileUsing();
  changeSettings({ currentPosEnabled: isAllowed(access) });
  return canBecomeAlways(access);
}

/** Keeps the background task in step with the toggle and the permission. */
export function useBackgroundPosition(): void {
  const { currentPosEnabled } = useSettings();
  const access = useLocationAccess();
  const inForeground = useInForeground();
  const language = useLanguage();

  useEffect(() => {
    // The toggle is disabled without permission, so the user could not clear the position.
    if (access === 'denied' && currentPosEnabled) changeSettings({ currentPosEnabled: false });
  }, [access, currentPosEnabled]);

  useEffect(() => {
    if (access === null || !inForeground) return;
    followInBackground(currentPosEnabled && access === 'always').then(
      (running) => useFollowsInBackground.setState(running),
      (error: unknown) => {
        console.warn('The background location task could not be set', error);
        useFollowsInBackground.setState(false);
      },
    );
    // The language is here for the text of Android's service notification.
  }, [access, currentPosEnabled, inForeground, language]);
}
