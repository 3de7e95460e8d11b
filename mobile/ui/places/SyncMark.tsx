import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SyncState } from '../../core/stored/outbox.ts';
import { useOverallSyncState } from '../../state/device/sync.ts';
import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon } from '../kit/Icon.tsx';

const ICONS = {
  synced: 'cloud-done-outline',
  pending: 'time-outline',
  failed: 'alert-circle',
} as const;

export function SyncMark({ state, testID }: { state: SyncState; testID?: string }): ReactElement {
  const { t } = useTranslation();
  const tone = state === 'failed' ? 'danger' : 'secondary';
  return (
    <View testID={testID} style={styles.mark}>
      <Icon name={ICONS[state]} size={15} tone={tone} />
      <AppText kind="caption" tone={tone}>
        {t(`sync.${state}`)}
      </AppText>
    </View>
  );
}

/** For a page's header, where it stays in view and moves nothing: any change not yet sent. */
export function UnsentMark(): ReactElement | null {
  const state = useOverallSyncState();
  return state === 'synced' ? null : <SyncMark testID="unsent" state={state} />;
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
});
