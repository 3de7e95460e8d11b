import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { shareOf } from '../../../core/timeline/axis.ts';
import { isHeld } from '../../../core/timeline/timeline.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { corner, depth, motionMs, themedStyles } from '../../../theme/index.ts';
import { RAIL_CENTRE } from './TimeRail.tsx';

const SIZE = 22;
/** Under a finger it only smooths the jump from stop to stop. */
const FOLLOW_MS = 60;

/** Solid on an observation and hollow on a forecast, like the rail under it. */
export function Thumb({
  minutes,
  axisWidth,
}: {
  minutes: number;
  axisWidth: number;
}): ReactElement {
  const styles = useStyles();
  const held = useTimeline(isHeld);
  const still = useReducedMotion();
  const place = {
    transform: [{ translateX: shareOf(minutes) * axisWidth }, { scale: held ? 1.2 : 1 }],
    transitionProperty: 'transform',
    transitionDuration: still ? 0 : held ? FOLLOW_MS : motionMs.ease,
    transitionTimingFunction: 'ease-out',
  } as const;
  return (
    <Animated.View testID="time-thumb" style={[styles.thumb, place]}>
      {minutes > 0 && <View style={styles.hollow} />}
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  thumb: {
    position: 'absolute',
    top: RAIL_CENTRE - SIZE / 2,
    left: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    padding: 4,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.accentText,
    boxShadow: depth.control,
  },
  hollow: { flex: 1, borderRadius: corner.pill, backgroundColor: colours.card },
}));
