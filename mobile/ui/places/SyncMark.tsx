import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncState } from '../../state/device/sync.ts';
import { useServerDown } from '../../state/device/useServerDown.ts';
import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon } from '../kit/Icon.tsx';

const ICONS = {
  synced: 'cloud-done-outline',
  pending: 'time-outline',
  failed: 'alert-circle',
} as const;

/** With no subject it is for a page's header, and shows any change that is not yet sent. */
export function SyncMark({ subject }: { subject?: string }): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncState(subject);
  const serverDown = useServerDown();
  // "Synced" reads as "watched", which is not known of a server that does not answer.
  if (state === 'synced' && (!subject || serverDown)) return null;
  const tone = state === 'failed' ? 'danger' : 'secondary';
  return (
    <View testID={subject ? undefined : 'unsent'} style={styles.mark}>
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
