import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { corner, TOUCH_SIZE, useColours } from '../../theme/index.ts';
import type { IconName } from './Icon.tsx';

const MODES = {
  main: 'contained',
  tonal: 'contained-tonal',
  quiet: 'text',
  danger: 'text',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  accessibilityLabel?: string;
  testID?: string;
}

export function PillButton({ label, kind = 'main', icon, ...rest }: Props): ReactElement {
  const { danger } = useColours();
  return (
    <Button
      accessibilityLabel={label}
      {...rest}
      mode={MODES[kind]}
      icon={icon}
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
