import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, gap, themedStyles } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { TouchTarget } from './TouchTarget.tsx';

export interface NoticeProps {
  message: string;
  hint?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** For a limit worth knowing. The usual amber is for what stops alerts. */
  quiet?: boolean;
}

export function Notice({
  message,
  hint,
  icon = 'warning-outline',
  action,
  quiet,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const tone = quiet ? 'heading' : 'onWarning';
  return (
    <View role={quiet ? 'status' : 'alert'} style={[styles.notice, quiet && styles.quiet]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <AppText kind="label" tone={tone}>
          {message}
        </AppText>
        {hint && (
          <AppText kind="caption" tone={tone}>
            {hint}
          </AppText>
        )}
        {action && (
          <TouchTarget onPress={action.onPress} style={styles.action}>
            <AppText kind="label" tone="accentText">
              {action.label}
            </AppText>
          </TouchTarget>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: {
    padding: gap.md,
    flexDirection: 'row',
    gap: gap.sm,
    borderRadius: corner.menu,
    backgroundColor: colours.warning,
  },
  quiet: { backgroundColor: colours.accentWash },
  words: { flex: 1, gap: 2, paddingTop: 2 },
  action: {
    alignSelf: 'flex-start',
    marginTop: gap.sm,
    paddingHorizontal: gap.lg,
    borderRadius: corner.pill,
    backgroundColor: colours.card,
  },
}));
