import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { corner, depth, motionMs, themedStyles, WHITE } from '../../../theme/index.ts';

const RING_SIZE = 44;
const SPREADING = {
  animationName: {
    from: { opacity: 0.5, transform: [{ scale: 0.3 }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: motionMs.ring,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} as const;

export function UserDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View testID="user-dot" role="img" aria-label={t('position.name')} style={styles.frame}>
      {!still && <Animated.View style={[styles.ring, SPREADING]} />}
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: corner.pill,
    backgroundColor: colours.accentFill,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: WHITE,
    backgroundColor: colours.accentFill,
    boxShadow: depth.control,
  },
}));
