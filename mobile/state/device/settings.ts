import type { DeviceSettings } from '@storm-alert/domain';

import { withSettings } from '../../core/stored/edits.ts';
import { useStored } from './stored.ts';
import { commit } from './sync.ts';

export function useSettings(): DeviceSettings {
  return useStored((state) => state.settings);
}

export function changeSettings(changes: Partial<DeviceSettings>): void {
  void commit((state) => withSettings(state, changes));
}

export function finishOnboarding(): void {
  void commit((state) => withSettings({ ...state, onboarded: true }, {}));
}
