import { HORIZON_MINUTES, MINUTE_MS } from '@storm-alert/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { isSettled } from '../../core/radar/run.ts';
import { shareOf, STOP_MINUTES } from '../../core/timeline/axis.ts';
import { useRadar } from '../../state/radar/useRadar.ts';
import { corner, themedStyles, TOUCH_SIZE } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { useServerMinute } from './outlookText.ts';
import { useAxisFrames } from './useStops.ts';

export const RAIL_CENTRE = 16;
const STOP_WIDTH = `${100 / (STOP_MINUTES.length - 1)}%` as const;

export function atMinutes(minutes: number): ViewStyle {
  return { left: `${shareOf(minutes) * 100}%` };
}

/** Solid where observed, dotted where forecast, bare at a gap; and marks at 0 and at the present. */
export const TimeRail = memo(function TimeRail(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const frames = useAxisFrames();
  const { latestMs, freshness } = useRadar();
  const presentMinutes = (useServerMinute() - (latestMs ?? NaN)) / MINUTE_MS;
  const mark = (minutes: number, text: string, tone: 'secondary' | 'heading'): ReactElement => (
    <View style={[styles.mark, atMinutes(minutes)]}>
      <Copy kind="caption" tone={tone} allowFontScaling={false} style={styles.markText}>
        {text}
      </Copy>
    </View>
  );
  return (
    <>
      {STOP_MINUTES.map((minutes, index) => {
        const frame = frames[index];
        if (!frame) return null;
        const observed = frame.kind === 'observed';
        return (
          <View
            key={minutes}
            testID={`stop-${frame.kind}`}
            style={[styles.stop, atMinutes(minutes), !isSettled(frame) && styles.waiting]}
          >
            <View
              style={
                observed
                  ? [
                      styles.solid,
                      !frames[index - 1] && styles.opening,
                      (minutes === 0 || !frames[index + 1]) && styles.closing,
                    ]
                  : styles.dot
              }
            />
          </View>
        );
      })}
      <View style={[styles.boundary, atMinutes(0)]} />
      {mark(-HORIZON_MINUTES, `−${HORIZON_MINUTES}`, 'secondary')}
      {freshness === 'outdated' ? (
        <Copy kind="caption" allowFontScaling={false} style={styles.noForecast}>
          {t('time.noForecast')}
        </Copy>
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
  stop: {
    position: 'absolute',
    top: RAIL_CENTRE - 3,
    width: STOP_WIDTH,
    height: 6,
    transform: [{ translateX: '-50%' }],
    alignItems: 'center',
  },
  waiting: { opacity: 0.3 },
  // A hair wider than its stop, so that neighbours join without a seam.
  solid: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    right: -0.5,
    backgroundColor: colours.accentFill,
  },
  opening: { borderTopLeftRadius: 3, borderBottomLeftRadius: 3, left: 3 },
  closing: { borderTopRightRadius: 3, borderBottomRightRadius: 3, right: 3 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: colours.accentFill,
  },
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
