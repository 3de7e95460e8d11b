import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SyncState } from '../../core/stored/outbox.ts';
import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon } from '../kit/Icon.tsx';

const ICONS = {
  synced: 'cloud-done-outline',
  pending: 'time-outline',
  failed: 'alert-circle',
} as const;

export function SyncMark({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  const tone = state === 'failed' ? 'danger' : 'secondary';
  return (
    <View style={styles.mark}>
      <Icon name={ICONS[state]} size={15} tone={tone} />
      <AppText kind="caption" tone={tone}>
        {t(`sync.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
});
