import { MINUTE_MS } from '@storm-alert/domain';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { fixOf } from '../../core/position/fix.ts';
import { i18n } from '../device/language.ts';
import { openStoredState, useStored, writeStoredState } from '../device/stored.ts';
import { positionReporter } from '../device/sync.ts';

const TASK = 'storm-alert.position';

// The system may start the app for this alone, with no screen, so the entry file imports it.
TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const latest = data?.locations.at(-1);
  if (!latest || !(await openStoredState())) return;
  const before = useStored.getState();
  await positionReporter.offer(fixOf(latest));
  // The process may be suspended as soon as this resolves.
  if (useStored.getState() !== before) await writeStoredState();
});

/**
 * Resolves to whether the task now runs. Call it in the foreground: Android starts a location
 * service from nowhere else.
 */
export async function followInBackground(wanted: boolean): Promise<boolean> {
  if (!wanted) {
    if (await TaskManager.isTaskRegisteredAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
    return false;
  }
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: MINUTE_MS,
    // With a distance filter, someone who stays put would never renew their position.
    distanceInterval: 0,
    deferredUpdatesInterval: MINUTE_MS,
    pausesUpdatesAutomatically: false,
    // Without the service, Android gives only a few fixes an hour.
    foregroundService: {
      notificationTitle: i18n.t('position.service.title'),
      notificationBody: i18n.t('position.service.body'),
    },
  });
  return true;
}
