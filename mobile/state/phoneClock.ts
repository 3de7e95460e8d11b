import { MINUTE_MS } from '@storm-alert/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(notify: () => void): () => void {
  const timer = setInterval(notify, MINUTE_MS);
  const resumes = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    resumes.remove();
  };
}

const nextMinuteMs = (): number => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The phone's own clock, rounded up to the minute, for instants that the phone stamped. */
export function usePhoneNow(): number {
  return useSyncExternalStore(subscribe, nextMinuteMs);
}
