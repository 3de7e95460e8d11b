import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, depth, gap, themedStyles, MAP_TEXT_SCALE } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon, type IconName } from '../kit/Icon.tsx';

interface Props {
  text: string;
  spoken?: string;
  icon?: IconName;
  warning?: boolean;
  testID?: string;
}

/** A line of status floating on the map. */
export function Capsule({ text, spoken, icon, warning, testID }: Props): ReactElement {
  const styles = useStyles();
  const tone = warning ? 'onWarning' : 'heading';
  return (
    <View
      testID={testID}
      accessible
      role="status"
      aria-label={spoken}
      style={[styles.capsule, warning && styles.warning]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText kind="label" tone={tone} maxFontSizeMultiplier={MAP_TEXT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm - 1,
    borderRadius: corner.card - gap.sm,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  warning: { backgroundColor: colours.warning },
  text: { flexShrink: 1 },
}));
