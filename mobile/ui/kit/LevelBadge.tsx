import Ionicons from '@expo/vector-icons/Ionicons';
import { STORM_LEVEL, type Intensity } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, NAVY, useScheme, WHITE } from '../../theme/index.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';

/** A bolt on a level's colour, or a drop for a shower. It always stands beside the level's name. */
export function LevelBadge({
  level,
  size = 32,
}: {
  level: Intensity;
  size?: number;
}): ReactElement {
  const scheme = useScheme();
  const disc = {
    width: size,
    height: size,
    backgroundColor: MAP_COLOURS[scheme].marks.levels[level],
  };
  const deep = level === 3 || (level === 4 && scheme === 'light');
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Ionicons
        name={level < STORM_LEVEL ? 'water' : 'flash'}
        size={size * 0.55}
        color={deep ? WHITE : NAVY}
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
