import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { corner, gap, PAGE_WIDTH } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';
import { PillButton } from './PillButton.tsx';

interface Props {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  /** Of the confirming button. */
  kind?: 'danger' | 'quiet';
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a step of consequence. It is shown while it is mounted on the page in front. */
export function Confirm(props: Props): ReactElement | null {
  const { title, body, confirm, cancel, kind = 'danger', onConfirm, onCancel } = props;
  const { t } = useTranslation();
  // An alert may open over its page, and the question would seem to be about that.
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onCancel}
        style={styles.dialog}
        testID="confirm"
      >
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.ScrollArea style={styles.body}>
          <ScrollView>
            <AppText>{body}</AppText>
          </ScrollView>
        </Dialog.ScrollArea>
        <Dialog.Actions style={styles.actions}>
          <PillButton kind="quiet" label={cancel ?? t('common.cancel')} onPress={onCancel} />
          <PillButton kind={kind} label={confirm} onPress={onConfirm} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: PAGE_WIDTH,
    maxHeight: '90%',
    marginHorizontal: 0,
    alignSelf: 'center',
    borderRadius: corner.card,
  },
  body: { flexShrink: 1, marginBottom: gap.gutter, borderTopWidth: 0, borderBottomWidth: 0 },
  actions: { flexWrap: 'wrap', gap: gap.sm, paddingBottom: gap.gutter },
});
