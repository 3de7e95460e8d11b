import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { corner, TOUCH_SIZE, useColours } from '../../theme/index.ts';
import type { IconName } from './Icon.tsx';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'main' | 'quiet' | 'danger';
  icon?: IconName;
  testID?: string;
}

export function PillButton({ label, kind = 'main', icon, ...rest }: Props): ReactElement {
  const { danger } = useColours();
  return (
    <Button
      {...rest}
      mode={kind === 'main' ? 'contained' : 'text'}
      icon={icon}
      accessibilityLabel={label}
      textColor={kind === 'danger' ? danger : undefined}
      style={styles.pill}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corner.pill },
  content: { minHeight: TOUCH_SIZE + 4 },
});
