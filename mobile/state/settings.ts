import type { DeviceSettings } from '@storm-alert/domain';

import { withDeviceQueued, withSettings } from '../core/stored/edits.ts';
import { useStored } from './stored.ts';

export function useSettings(): DeviceSettings {
  return useStored((state) => state.settings);
}

export function changeSettings(changes: Partial<DeviceSettings>): void {
  useStored.setState((state) => withSettings(state, changes));
}

export function finishOnboarding(): void {
  useStored.setState((state) => withDeviceQueued({ ...state, onboarded: true }));
}
