import { clockTime } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasFailed, isSettled, type Frame } from '../../../core/radar/run.ts';
import { offsetLabel } from '../../../core/timeline/axis.ts';
import { shownFrame } from '../../../core/timeline/timeline.ts';
import { useMapChoices } from '../../../state/radar/mapChoices.ts';
import { dispatch, useTimeline } from '../../../state/radar/timelineStore.ts';
import { corner, gap, themedStyles, TOUCH_SIZE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { useTabBarRoom } from '../../kit/tabBarRoom.ts';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { scrub } from './scrub.ts';
import { TimeSlider } from './TimeSlider.tsx';
import { useShownMinutes } from './useStops.ts';

/** All four parts of the row must fit on one line of a small phone. */
const ROW_TEXT_SCALE = 1.15;

function stateOf(frame: Frame): Frame['kind'] | 'loading' | 'failed' {
  if (hasFailed(frame)) return 'failed';
  return isSettled(frame) ? frame.kind : 'loading';
}

function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playing = useTimeline((timeline) => timeline.playing);
  const hasRadar = useTimeline(({ run }) => run !== null);
  const action = playing ? 'pause' : 'play';
  return (
    <TouchTarget
      testID="play"
      aria-label={t(`time.${action}`)}
      disabled={!hasRadar}
      onPress={() => dispatch({ type: action })}
      style={styles.play}
    >
      <Icon name={action} size={20} tone="onAccent" />
    </TouchTarget>
  );
}

function NowButton(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const away = useTimeline(({ pinnedMs, playing }) => playing || pinnedMs !== null);
  if (!away) return null;
  return (
    <TouchTarget
      aria-label={t('time.toNowLabel')}
      onPress={() => scrub({ type: 'seek', minutes: 0 })}
    >
      <AppText
        kind="label"
        tone="accentText"
        maxFontSizeMultiplier={ROW_TEXT_SCALE}
        style={styles.now}
      >
        {t('time.toNow')}
      </AppText>
    </TouchTarget>
  );
}

const PLAY_BUTTON = <PlayButton />;
const NOW_BUTTON = <NowButton />;

/** Play, the shown instant and the slider. They never fold away, even under the cell sheet. */
export function TimeControls(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearOfTabs = { paddingBottom: useTabBarRoom() + gap.xs };
  const underSheet = useMapChoices(({ cellId }) => cellId !== null);
  const frame = useTimeline(shownFrame);
  const offset = offsetLabel(useShownMinutes());
  const clock = frame ? clockTime(frame.timeMs) : '–';
  const state = frame ? t(`time.${stateOf(frame)}`) : '';
  return (
    <View style={[styles.controls, underSheet && styles.divided, clearOfTabs]}>
      <View style={styles.row}>
        {PLAY_BUTTON}
        <View style={styles.instant}>
          <AppText
            testID="time-label"
            kind="value"
            maxFontSizeMultiplier={ROW_TEXT_SCALE}
            style={styles.offset}
          >
            {frame ? offset : '–'}
          </AppText>
          {frame && (
            <View style={styles.beside}>
              <AppText testID="time-clock" kind="label" maxFontSizeMultiplier={ROW_TEXT_SCALE}>
                {clock}
              </AppText>
              <AppText
                testID="time-kind"
                kind="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={ROW_TEXT_SCALE}
              >
                {state}
              </AppText>
            </View>
          )}
        </View>
        {NOW_BUTTON}
      </View>
      <TimeSlider spoken={`${offset}, ${clock}, ${state}`} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: { paddingTop: gap.sm, backgroundColor: colours.card },
  divided: { boxShadow: `0 -1px 0 ${colours.divider}` },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.md, paddingHorizontal: gap.gutter },
  play: { width: TOUCH_SIZE, borderRadius: corner.pill, backgroundColor: colours.accentText },
  instant: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  // Wide enough for "+60 min", so that what stands beside it does not jiggle.
  offset: { minWidth: 84, flexShrink: 0 },
  beside: { flexShrink: 1 },
  now: {
    paddingHorizontal: gap.float,
    paddingVertical: gap.sm - 1,
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: colours.accentWash,
  },
}));
