import { INTENSITY_COLOUR, UNOBSERVED_SHADE, type Target } from '@storm-alert/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { isUnobserved, levelNear } from '../../../core/radar/outlook.ts';
import { minutesAt, shareOf, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { corner, gap, themedStyles, useColours } from '../../../theme/index.ts';
import { AXIS_INSET } from '../metrics.ts';
import { grab, release, scrub } from '../time/scrub.ts';
import { useAxisFrames, useShownMinutes } from '../time/useStops.ts';
import { useSize } from '../useSize.ts';

const HEIGHT = 38;
const BAR_HEIGHT = [3, 10, 17, 24, 31] as const;

const Bars = memo(function Bars({
  target,
  width,
}: {
  target: Target;
  width: number;
}): ReactElement {
  const colours = useColours();
  const frames = useAxisFrames();
  const unobserved = useTimeline(({ run }) => isUnobserved(run?.listing.unobserved, target));
  const axisWidth = width - 2 * AXIS_INSET;
  const barWidth = (axisWidth / STOP_MINUTES.length) * 0.72;
  return (
    <Svg width={width} height={HEIGHT}>
      <Line
        x1={width / 2}
        x2={width / 2}
        y1={gap.xs}
        y2={HEIGHT}
        stroke={colours.faint}
        strokeDasharray="2 3"
      />
      {STOP_MINUTES.map((minutes, index) => {
        const frame = frames[index];
        const level = frame ? levelNear(frame, target) : null;
        // No bar at all where nothing is known: a flat one would say "dry".
        if (level === null || (level === 0 && unobserved)) return null;
        const colour = level === 0 ? UNOBSERVED_SHADE.colour : INTENSITY_COLOUR[level];
        return (
          <Rect
            key={minutes}
            testID={`strip-level-${level}`}
            x={AXIS_INSET + shareOf(minutes) * axisWidth - barWidth / 2}
            y={HEIGHT - BAR_HEIGHT[level] - 1}
            width={barWidth}
            height={BAR_HEIGHT[level]}
            rx={level === 0 ? 1.5 : 3}
            fill={colour}
            fillOpacity={level === 0 ? 0.35 : minutes > 0 ? 0.8 : 1}
            stroke={level === 0 ? 'none' : colours.faint}
            strokeWidth={0.75}
          />
        );
      })}
    </Svg>
  );
});

function Cursor(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.axis}>
      <View style={[styles.cursor, { left: `${shareOf(useShownMinutes()) * 100}%` }]} />
    </View>
  );
}

/** The strongest cell within a place's radius at each stop. The slider is its accessible twin. */
export function PlaceStrip({ target }: { target: Target }): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const seek = ({ nativeEvent }: GestureResponderEvent): void => {
    if (size)
      scrub({
        type: 'seek',
        minutes: minutesAt((nativeEvent.locationX - AXIS_INSET) / (size.width - 2 * AXIS_INSET)),
      });
  };
  return (
    <View style={styles.strip} onLayout={onLayout} aria-hidden>
      <Cursor />
      {size && <Bars target={target} width={size.width} />}
      <View
        testID="place-strip"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          grab();
          seek(event);
        }}
        onResponderMove={seek}
        onResponderRelease={release}
        onResponderTerminate={release}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { height: HEIGHT + gap.xs + 2, paddingTop: gap.xs, userSelect: 'none' },
  axis: { position: 'absolute', top: gap.xs + 2, bottom: 0, left: AXIS_INSET, right: AXIS_INSET },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 16,
    marginLeft: -8,
    borderRadius: corner.field / 2,
    backgroundColor: colours.accentWash,
  },
}));
