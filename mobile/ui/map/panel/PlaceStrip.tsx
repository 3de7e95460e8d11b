import type { Target } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { stripOf } from '../../../core/outlook/strip.ts';
import { minutesAt, shareOf } from '../../../core/timeline/axis.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { recentSky } from '../../../state/radar/useOutlook.ts';
import { themedStyles } from '../../../theme/index.ts';
import { AXIS_INSET } from '../metrics.ts';
import { grab, release, scrub } from '../time/scrub.ts';
import { useAxisFrames, useShownMinutes } from '../time/useStops.ts';
import { useSize } from '../useSize.ts';
import { CHART_HEIGHT, StripChart } from './StripChart.tsx';

function Cursor(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.axis}>
      <View style={[styles.cursor, { left: `${shareOf(useShownMinutes()) * 100}%` }]} />
    </View>
  );
}

/** What fell at a place, then its chance of a storm. The slider is its accessible twin. */
export function PlaceStrip({ lat, lon, radiusKm }: Target): ReactElement {
  const styles = useStyles();
  const frames = useAxisFrames();
  const sky = useTimeline(recentSky);
  const bars = useMemo(
    () => stripOf(frames, { lat, lon, radiusKm }, sky),
    [frames, lat, lon, radiusKm, sky],
  );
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
      {size && <StripChart bars={bars} width={size.width} />}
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
  strip: { height: CHART_HEIGHT, userSelect: 'none' },
  axis: { position: 'absolute', top: 0, bottom: 0, left: AXIS_INSET, right: AXIS_INSET },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colours.accentText,
  },
}));
