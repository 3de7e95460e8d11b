import Ionicons from '@expo/vector-icons/Ionicons';
import { INTENSITY_COLOUR, STORM_LEVEL, type Intensity } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, NAVY, WHITE } from '../../theme/index.ts';

/** A bolt on a level's colour, or a drop for a shower. It always stands beside the level's name. */
export function LevelBadge({
  level,
  size = 32,
}: {
  level: Intensity;
  size?: number;
}): ReactElement {
  const disc = { width: size, height: size, backgroundColor: INTENSITY_COLOUR[level] };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Ionicons
        name={level < STORM_LEVEL ? 'water' : 'flash'}
        size={size * 0.55}
        color={level > 2 ? WHITE : NAVY}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: WHITE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
