import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const TOLD_KEY = 'storm-alert.hibernation-told';
const ANDROID_12 = 31;

/** From Android 12, an app that is not opened for a few months gets no more pushes. */
export const canHibernate = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_12;

/** Whether the user has yet to hear of it, and the function that records that they have. */
export function useHibernationNews(): [untold: boolean, markTold: () => void] {
  const [untold, setUntold] = useState(false);
  useEffect(() => {
    if (!canHibernate()) return;
    AsyncStorage.getItem(TOLD_KEY).then((told) => setUntold(told === null), console.warn);
  }, []);

  function markTold(): void {
    setUntold(false);
    AsyncStorage.setItem(TOLD_KEY, 'yes').catch(console.warn);
  }
  return [untold, markTold];
}
