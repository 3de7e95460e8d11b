import Slider from '@react-native-community/slider';
import { HORIZON_MINUTES } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { isHeld } from '../../../core/timeline/timeline.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { corner, depth, themedStyles, TOUCH_SIZE } from '../../../theme/index.ts';
import { AXIS_INSET } from '../metrics.ts';
import { grab, release, scrub } from './scrub.ts';
import { atMinutes, RAIL_CENTRE, TimeRail } from './TimeRail.tsx';
import { useShownMinutes } from './useStops.ts';

const THUMB_SIZE = 22;
/** How far inside its own box each platform's slider puts its ends. */
const SLIDER_INSET = Platform.select({ ios: 14, android: 16, default: 10 });
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_OF: Record<string, 1 | -1> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

function step(name: string): void {
  const by = STEP_OF[name];
  if (by) scrub({ type: 'step', by });
}

/** The slider counts its stops from 1, because it takes a value of 0 for no value. */
function seek(stop: number): void {
  scrub({ type: 'seek', minutes: STOP_MINUTES[Math.round(stop) - 1]! });
}

const KEYBOARD = Platform.select({
  web: { tabIndex: 0 as const, onKeyDown: ({ key }: { key: string }) => step(key) },
});

/**
 * The platform's slider takes the touch but draws nothing. The rail and the thumb are drawn from
 * the timeline, so they cannot disagree with the Map.
 */
export function TimeSlider({ spoken }: { spoken: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const minutes = useShownMinutes();
  const hasRadar = useTimeline(({ run }) => run !== null);
  const dragging = useTimeline(isHeld);
  return (
    <View
      accessible
      role="slider"
      aria-label={t('time.slider')}
      aria-valuemin={-HORIZON_MINUTES}
      aria-valuemax={HORIZON_MINUTES}
      aria-valuenow={minutes}
      aria-valuetext={spoken}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...KEYBOARD}
      style={styles.frame}
    >
      <View aria-hidden style={styles.axis}>
        <TimeRail />
        {hasRadar && <View style={[styles.thumb, atMinutes(minutes), dragging && styles.held]} />}
      </View>
      <Slider
        testID="time-slider"
        aria-hidden
        disabled={!hasRadar}
        tapToSeek
        minimumValue={1}
        maximumValue={STOP_MINUTES.length}
        step={1}
        value={STOP_MINUTES.indexOf(minutes) + 1}
        onSlidingStart={grab}
        onValueChange={seek}
        onSlidingComplete={(stop) => {
          seek(stop);
          release();
        }}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { height: TOUCH_SIZE, marginHorizontal: AXIS_INSET - SLIDER_INSET, userSelect: 'none' },
  axis: { position: 'absolute', top: 0, bottom: 0, left: SLIDER_INSET, right: SLIDER_INSET },
  // Not quite 0, below which iOS gives a view no touches.
  slider: { height: TOUCH_SIZE, opacity: 0.02 },
  thumb: {
    position: 'absolute',
    top: RAIL_CENTRE - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.accentText,
    boxShadow: depth.control,
  },
  held: { transform: [{ scale: 1.25 }] },
}));
