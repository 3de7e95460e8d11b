import Slider from '@react-native-community/slider';
import { HORIZON_MINUTES } from '@storm-alert/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { minutesAt, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { TOUCH_SIZE } from '../../../theme/index.ts';
import { AXIS_INSET } from '../metrics.ts';
import { useSize } from '../useSize.ts';
import { grab, release, scrub } from './scrub.ts';
import { Thumb } from './Thumb.tsx';
import { TimeRail } from './TimeRail.tsx';
import { useShownMinutes } from './useStops.ts';

/** How far inside its own box each platform's slider puts its ends. */
const SLIDER_INSET = Platform.select({ ios: 14, android: 16, default: 10 });
/** The native slider ignores our height, and is 18 points tall on Android, so it is scaled up. */
const STRETCH = 3;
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

/** The browser's slider can miss its own position as it is laid out. A resize makes it look again. */
const REMEASURE = Platform.select({ web: () => void dispatchEvent(new Event('resize')) });

interface BandProps {
  minutes: number;
  axisWidth: number;
  disabled: boolean;
}

/** The platform's slider, unseen, and stretched to take a touch anywhere on the band. */
function TouchBand({ minutes, axisWidth, disabled }: BandProps): ReactElement {
  // After a cancelled drag, the browser's slider reports each new value as the finger's.
  const touching = useRef(false);
  const end = (): void => {
    touching.current = false;
    release();
  };
  const follow = ({ nativeEvent: { locationX } }: GestureResponderEvent): void => {
    if (touching.current) return;
    grab();
    scrub({ type: 'seek', minutes: minutesAt((locationX - SLIDER_INSET) / axisWidth) });
  };
  // iOS's slider follows only a finger that lands on its thumb, and `tapToSeek` ignores the inset.
  const offThumb = Platform.OS === 'ios' && {
    onTouchStart: follow,
    onTouchMove: follow,
    onTouchEnd: release,
    onTouchCancel: release,
  };
  return (
    <View testID="time-band" style={styles.band} onLayout={REMEASURE} {...offThumb}>
      <Slider
        testID="time-slider"
        aria-hidden
        disabled={disabled}
        minimumValue={1}
        maximumValue={STOP_MINUTES.length}
        step={1}
        value={STOP_MINUTES.indexOf(minutes) + 1}
        onSlidingStart={() => {
          touching.current = true;
          grab();
        }}
        onValueChange={(stop) => touching.current && seek(stop)}
        onSlidingComplete={(stop) => {
          seek(stop);
          end();
        }}
        // The phones' sliders report a cancelled drag as complete.
        onResponderTerminate={Platform.OS === 'web' ? end : undefined}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
      />
    </View>
  );
}

/** The rail and the thumb are drawn from the timeline, so they cannot disagree with the Map. */
export function TimeSlider({ spoken }: { spoken: string }): ReactElement {
  const { t } = useTranslation();
  const minutes = useShownMinutes();
  const hasRadar = useTimeline(({ run }) => run !== null);
  const [axis, onAxisLayout] = useSize();
  return (
    <View
      accessible
      // iOS makes nothing of `role="slider"`, which would also override this.
      accessibilityRole="adjustable"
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
      <View aria-hidden style={styles.axis} onLayout={onAxisLayout}>
        <TimeRail />
        {hasRadar && axis && <Thumb minutes={minutes} axisWidth={axis.width} />}
      </View>
      {axis && <TouchBand minutes={minutes} axisWidth={axis.width} disabled={!hasRadar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: TOUCH_SIZE, marginHorizontal: AXIS_INSET - SLIDER_INSET, userSelect: 'none' },
  axis: { position: 'absolute', top: 0, bottom: 0, left: SLIDER_INSET, right: SLIDER_INSET },
  band: { height: TOUCH_SIZE, justifyContent: 'center', overflow: 'hidden' },
  // Not quite 0, below which iOS gives a view no touches.
  slider: { opacity: 0.02, transform: [{ scaleY: STRETCH }] },
});
