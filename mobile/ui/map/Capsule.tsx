import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, depth, gap, themedStyles } from '../../theme/index.ts';
import { Icon, type IconName } from '../kit/Icon.tsx';
import { MapText } from './MapText.tsx';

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
        <MapText testID="updated" kind="label" tone={icon ? 'onWarning' : 'heading'}>
          {text}
        </MapText>
        {notes.map((note) => (
          <MapText
            key={note}
            kind="caption"
            tone={icon ? 'onWarning' : 'secondary'}
            style={styles.note}
          >
            {note}
          </MapText>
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
