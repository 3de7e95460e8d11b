import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColours, WHITE } from '../../theme/index.ts';
import { TouchTarget } from './TouchTarget.tsx';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch is smaller than a thumb, so it is only drawn, inside a full-size target. */
export function Toggle({ label, on, onChange, disabled }: Props): ReactElement {
  const { accentFill, accentText, faint } = useColours();
  // In a browser the drawn switch would take a tab stop, and its thumb overhangs the track.
  const inBrowser = Platform.select({ web: { inert: true, activeThumbColor: accentText } });
  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
    >
      <View aria-hidden style={styles.drawn}>
        <Switch
          value={on}
          trackColor={{ true: accentFill, false: faint }}
          thumbColor={WHITE}
          style={styles.size}
          {...inBrowser}
        />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  drawn: { pointerEvents: 'none' },
  size: Platform.select({ web: { height: 24 }, default: {} }),
});
