import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { corner, gap, PAGE_WIDTH } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';
import { PillButton } from './PillButton.tsx';

interface Props {
  title: string;
  body: string;
  confirm: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. It is shown for as long as it is mounted. */
export function Confirm({ title, body, confirm, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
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
        <Dialog.Content>
          <AppText>{body}</AppText>
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <PillButton kind="quiet" label={t('common.cancel')} onPress={onCancel} />
          <PillButton kind="danger" label={confirm} onPress={onConfirm} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: PAGE_WIDTH,
    marginHorizontal: 0,
    alignSelf: 'center',
    borderRadius: corner.card,
  },
  actions: { flexWrap: 'wrap', gap: gap.sm, paddingBottom: gap.gutter },
});
