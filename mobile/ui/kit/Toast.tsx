import type { ReactElement } from 'react';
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
}

const useToast = create<Toast>(() => ({ serial: 0, message: '', visible: false }));

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState(({ serial }) => ({ serial: serial + 1, message, action, visible: true }));
}

const hide = (): void => useToast.setState({ visible: false });

export function ToastHost(): ReactElement {
  const { serial, message, action, visible } = useToast();
  const clearOfTabs = { paddingBottom: useTabBarRoom() };
  return (
    <Snackbar
      key={serial}
      testID="toast"
      visible={visible}
      action={action}
      duration={SHOWN_MS}
      onDismiss={hide}
      wrapperStyle={clearOfTabs}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: corner.menu, marginHorizontal: gap.gutter },
});
