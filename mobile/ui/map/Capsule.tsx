import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, depth, gap, themedStyles, MAP_TEXT_SCALE } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon, type IconName } from '../kit/Icon.tsx';

export interface Status {
  text: string;
  spoken?: string;
  /** Makes it a warning. */
  icon?: IconName;
}

/** A line of status floating on the map, with its small print. */
export function Capsule({ text, spoken, icon, notes }: Status & { notes: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="status"
      accessible
      role="status"
      aria-label={[spoken ?? text, ...notes].join('. ')}
      style={[styles.capsule, icon && styles.warning]}
    >
      {icon && <Icon name={icon} size={18} tone="onWarning" />}
      <View style={styles.lines}>
        <AppText
          testID="updated"
          kind="label"
          tone={icon ? 'onWarning' : 'heading'}
          maxFontSizeMultiplier={MAP_TEXT_SCALE}
        >
          {text}
        </AppText>
        {notes.map((note) => (
          <AppText
            key={note}
            kind="caption"
            tone={icon ? 'onWarning' : 'secondary'}
            maxFontSizeMultiplier={MAP_TEXT_SCALE}
            style={styles.note}
          >
            {note}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs + 1,
    borderRadius: corner.card - gap.sm,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  warning: { backgroundColor: colours.warning },
  lines: { flexShrink: 1 },
  note: { lineHeight: 16 },
}));
