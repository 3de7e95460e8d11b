import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { corner, gap } from '../../theme/index.ts';
import { useTabBarRoom } from './tabBarRoom.ts';

const SHOWN_MS = 6000;

interface Toast {
  serial: number;
  message: string;
  action?: { label: string; onPress: () => void };
  visible: boolean;
  /** It belongs to one screen, and goes when that screen does. */
  local: boolean;
}

const useToast = create<Toast>(() => ({ serial: 0, message: '', visible: false, local: false }));
/** How high the controls reach on the screen in front, if it has toasts of its own. */
const useFloor = create<number | null>(() => null);

function show(toast: Pick<Toast, 'message' | 'action' | 'local'>): void {
  useToast.setState(({ serial }) => ({ ...toast, serial: serial + 1, visible: true }));
}

const hide = (): void => useToast.setState({ visible: false });

export function showToast(message: string, action?: Toast['action']): void {
  show({ message, action, local: false });
}

/** Shows only on the screen that calls `useLocalToasts`. */
export function showLocalToast(message: string, action?: Toast['action']): void {
  if (useFloor.getState() !== null) show({ message, action, local: true });
}

function leave(): void {
  useFloor.setState(null, true);
  if (useToast.getState().local) hide();
}

/** While this screen is in front, every toast stays above `floor`, counted from its foot. */
export function useLocalToasts(floor: number): void {
  useFocusEffect(useCallback(() => useFloor.setState(floor, true), [floor]));
  useFocusEffect(useCallback(() => leave, []));
}

export function ToastHost(): ReactElement | null {
  const { serial, message, action, visible, local } = useToast();
  const [floor, tabBarRoom] = [useFloor(), useTabBarRoom()];
  const clearOfControls = { paddingBottom: floor ?? tabBarRoom };
  // A toast that has lost its screen must not fade out on the next one.
  if (local && floor === null) return null;
  return (
    <Snackbar
      key={serial}
      testID="toast"
      visible={visible}
      action={action}
      duration={SHOWN_MS}
      onDismiss={hide}
      wrapperStyle={clearOfControls}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: corner.menu, marginHorizontal: gap.float },
});
