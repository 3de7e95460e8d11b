import { clockTime, MINUTE_MS, SLOT_MINUTES } from '@storm-alert/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isWhole, type Frame } from '../../../core/radar/run.ts';
import { clockMarks, shareOf, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useServerMinute } from '../../../state/clock.ts';
import { useRadar } from '../../../state/radar/useRadar.ts';
import { corner, face, themedStyles, TOUCH_SIZE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { useAxisFrames } from './useStops.ts';

export const RAIL_CENTRE = TOUCH_SIZE / 2;
const RAIL_HEIGHT = 6;
const MARK_WIDTH = 80;

function atMinutes(minutes: number): ViewStyle {
  return { left: `${shareOf(minutes) * 100}%` };
}

const isDrawnSolid = (frame: Frame | undefined): boolean =>
  frame?.kind === 'observed' && isWhole(frame);

function Mark(props: { minutes: number; text: string; present?: boolean }): ReactElement {
  const styles = useStyles();
  const { minutes, text, present } = props;
  return (
    <View style={[styles.mark, atMinutes(minutes)]}>
      <View style={present ? styles.pointer : styles.tick} />
      <AppText
        kind="caption"
        tone={present ? 'heading' : 'secondary'}
        allowFontScaling={false}
        style={[styles.markText, present && styles.presentText]}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The half hours of the clock, and the present, which is some minutes after the latest frame. */
function Marks(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { latestMs, freshness } = useRadar();
  const nowMs = useServerMinute();
  if (latestMs === null) return null;
  const outdated = freshness === 'outdated';
  const present = outdated ? null : Math.max(0, (nowMs - latestMs) / MINUTE_MS);
  return (
    <>
      {clockMarks(latestMs, present).map((minutes) => (
        <Mark key={minutes} minutes={minutes} text={clockTime(latestMs + minutes * MINUTE_MS)} />
      ))}
      {present === null ? (
        <AppText kind="caption" allowFontScaling={false} style={styles.noForecast}>
          {t('time.noForecast')}
        </AppText>
      ) : (
        <Mark present minutes={present} text={t('time.present')} />
      )}
    </>
  );
}

/** Solid where observed, dotted where forecast, faint where not loaded and thin at a gap. */
export const TimeRail = memo(function TimeRail(): ReactElement {
  const styles = useStyles();
  const frames = useAxisFrames();
  return (
    <>
      <View style={styles.hairline} />
      {STOP_MINUTES.map((minutes, index) => {
        const frame = frames[index];
        if (!frame) return null;
        const from = isDrawnSolid(frames[index - 1]) ? minutes - SLOT_MINUTES : minutes;
        const style: StyleProp<ViewStyle> = isDrawnSolid(frame)
          ? [styles.solid, atMinutes(from), { right: `${(1 - shareOf(minutes)) * 100}%` }]
          : [styles.dot, atMinutes(minutes), !isWhole(frame) && styles.waiting];
        return (
          <View
            key={minutes}
            testID={`stop-${isWhole(frame) ? frame.kind : 'waiting'}`}
            style={style}
          />
        );
      })}
      <View style={[styles.boundary, atMinutes(0)]} />
      <Marks />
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
  hairline: {
    position: 'absolute',
    top: RAIL_CENTRE - 1,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colours.divider,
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
    backgroundColor: colours.card,
  },
  waiting: { borderColor: colours.faint, borderWidth: 1 },
  boundary: {
    position: 'absolute',
    top: RAIL_CENTRE - 8,
    width: 2,
    height: 16,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colours.heading,
  },
  mark: {
    position: 'absolute',
    top: RAIL_CENTRE + 7,
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
    alignItems: 'center',
  },
  tick: { width: 1, height: 4, marginBottom: 1, backgroundColor: colours.faint },
  pointer: {
    borderColor: 'transparent',
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderBottomWidth: 5,
    borderBottomColor: colours.heading,
  },
  markText: { fontSize: 11, lineHeight: 13, fontVariant: ['tabular-nums'] },
  presentText: { fontFamily: face.semibold },
  noForecast: {
    position: 'absolute',
    top: RAIL_CENTRE - 9,
    left: '55%',
    right: 0,
    textAlign: 'center',
    backgroundColor: colours.card,
  },
}));
