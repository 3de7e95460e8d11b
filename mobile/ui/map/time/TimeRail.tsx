import { HORIZON_MINUTES, MINUTE_MS } from '@storm-alert/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { isSettled, type Frame } from '../../../core/radar/run.ts';
import { shareOf, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useServerMinute } from '../../../state/clock.ts';
import { useRadar } from '../../../state/radar/useRadar.ts';
import { corner, themedStyles, TOUCH_SIZE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { useAxisFrames } from './useStops.ts';

export const RAIL_CENTRE = 16;
const RAIL_HEIGHT = 6;

export function atMinutes(minutes: number): ViewStyle {
  return { left: `${shareOf(minutes) * 100}%` };
}

const isDrawnSolid = (frame: Frame | undefined): boolean =>
  frame?.kind === 'observed' && isSettled(frame);

/** The unbroken stretches of loaded observations, as first and last minutes. */
function observedSpans(frames: readonly (Frame | undefined)[]): [number, number][] {
  const spans: [number, number][] = [];
  STOP_MINUTES.forEach((minutes, index) => {
    if (!isDrawnSolid(frames[index])) return;
    if (isDrawnSolid(frames[index - 1])) spans.at(-1)![1] = minutes;
    else spans.push([minutes, minutes]);
  });
  return spans;
}

/** Solid where observed, dotted where forecast, bare at a gap; and marks at 0 and at the present. */
export const TimeRail = memo(function TimeRail(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frames = useAxisFrames();
  const { latestMs, freshness } = useRadar();
  const presentMinutes = (useServerMinute() - (latestMs ?? NaN)) / MINUTE_MS;
  const mark = (minutes: number, text: string, tone: 'secondary' | 'heading'): ReactElement => (
    <View style={[styles.mark, atMinutes(minutes)]}>
      <AppText kind="caption" tone={tone} allowFontScaling={false} style={styles.markText}>
        {text}
      </AppText>
    </View>
  );
  return (
    <>
      {observedSpans(frames).map(([from, to]) => (
        <View
          key={from}
          testID="observed-span"
          style={[styles.solid, atMinutes(from), { right: `${(1 - shareOf(to)) * 100}%` }]}
        />
      ))}
      {STOP_MINUTES.map((minutes, index) => {
        const frame = frames[index];
        if (!frame || isDrawnSolid(frame)) return null;
        return (
          <View
            key={minutes}
            testID={`stop-${frame.kind}`}
            style={[styles.dot, atMinutes(minutes), !isSettled(frame) && styles.waiting]}
          />
        );
      })}
      <View style={[styles.boundary, atMinutes(0)]} />
      {mark(-HORIZON_MINUTES, `−${HORIZON_MINUTES}`, 'secondary')}
      {freshness === 'outdated' ? (
        <AppText kind="caption" allowFontScaling={false} style={styles.noForecast}>
          {t('time.noForecast')}
        </AppText>
      ) : (
        mark(HORIZON_MINUTES, `+${HORIZON_MINUTES}`, 'secondary')
      )}
      {freshness !== 'outdated' && presentMinutes >= 0 && (
        <>
          <View testID="present-mark" style={[styles.present, atMinutes(presentMinutes)]} />
          {mark(presentMinutes, t('time.present'), 'heading')}
        </>
      )}
    </>
  );
});

const useStyles = themedStyles((colours) => ({
  solid: {
    position: 'absolute',
    top: RAIL_CENTRE - RAIL_HEIGHT / 2,
    height: RAIL_HEIGHT,
    marginHorizontal: -RAIL_HEIGHT / 2,
    borderRadius: corner.pill,
    backgroundColor: colours.accentFill,
  },
  dot: {
    position: 'absolute',
    top: RAIL_CENTRE - RAIL_HEIGHT / 2,
    width: RAIL_HEIGHT,
    height: RAIL_HEIGHT,
    marginLeft: -RAIL_HEIGHT / 2,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: colours.accentFill,
  },
  waiting: { opacity: 0.3 },
  boundary: {
    position: 'absolute',
    top: RAIL_CENTRE - 10,
    width: 2,
    height: 20,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colours.heading,
  },
  present: {
    position: 'absolute',
    top: RAIL_CENTRE + 8,
    marginLeft: -4,
    borderColor: 'transparent',
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderBottomWidth: 6,
    borderBottomColor: colours.heading,
  },
  mark: { position: 'absolute', top: TOUCH_SIZE - 15, width: 80, marginLeft: -40 },
  markText: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  noForecast: {
    position: 'absolute',
    top: RAIL_CENTRE - 9,
    left: '55%',
    right: 0,
    textAlign: 'center',
  },
}));
