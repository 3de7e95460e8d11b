import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon, type IconName } from '../../kit/Icon.tsx';

interface Props {
  icon: IconName | ReactElement;
  title: string;
  lines?: readonly string[];
  testID?: string;
}

/** One thing that the sheet says, beside its icon. */
export function Fact({ icon, title, lines = [], testID }: Props): ReactElement {
  return (
    <View accessible testID={testID} style={styles.fact}>
      <View style={styles.icon}>
        {typeof icon === 'string' ? <Icon name={icon} size={20} tone="secondary" /> : icon}
      </View>
      <View style={styles.words}>
        <AppText kind="row">{title}</AppText>
        {lines.map((line) => (
          <AppText key={line} kind="caption">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: gap.md - 2 },
  icon: { width: 32, alignItems: 'center' },
  words: { flex: 1 },
});
