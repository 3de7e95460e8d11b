import { clockTime } from '@storm-alert/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasFailed, isSettled, ready, type Frame } from '../../../core/radar/run.ts';
import { offsetLabel } from '../../../core/timeline/axis.ts';
import { shownFrame, type Timeline } from '../../../core/timeline/timeline.ts';
import { useMapChoices } from '../../../state/radar/mapChoices.ts';
import { dispatch, useTimeline } from '../../../state/radar/timelineStore.ts';
import { corner, gap, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { useTabBarRoom } from '../../kit/tabBarRoom.ts';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { scrub } from './scrub.ts';
import { TimeSlider } from './TimeSlider.tsx';
import { useShownMinutes } from './useStops.ts';

/** All four parts of the row must fit on one line of a small phone. */
const ROW_TEXT_SCALE = 1.15;
/** The slider's band is taller than what it draws, so the row above may reach into it. */
const OVERLAP = 8;
const DISC_SIZE = 40;

type StateKey = `time.${Frame['kind'] | 'loading' | 'failed' | 'earlier' | 'motionUnknown'}`;

function stateOf(timeline: Timeline): StateKey {
  const frame = shownFrame(timeline);
  if (frame && hasFailed(frame)) return 'time.failed';
  if (!frame || !isSettled(frame)) return 'time.loading';
  if (frame.kind === 'observed') return 'time.observed';
  // Such a forecast is the observation again, and must not pass for storms that stand still.
  const cells = ready(frame.cells)!;
  if (cells.length > 0 && cells.every((cell) => cell.motionUnknown)) return 'time.motionUnknown';
  return frame.basisMs < timeline.run!.latest.timeMs ? 'time.earlier' : 'time.forecast';
}

function useInstant(): { clock: string; offset: string; state: string } {
  const { t } = useTranslation();
  const frame = useTimeline(shownFrame);
  const state = useTimeline(stateOf);
  const offset = offsetLabel(useShownMinutes());
  return frame
    ? { clock: clockTime(frame.timeMs), offset, state: t(state) }
    : { clock: '–', offset: '', state: '' };
}

const pause = (): void => dispatch({ type: 'pause' });

/** The first step comes with the press, so that the button answers at once. */
function play(): void {
  dispatch({ type: 'play' });
  dispatch({ type: 'tick' });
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
      onPress={playing ? pause : play}
    >
      <View style={[styles.disc, !playing && styles.opticalCentre]}>
        <Icon name={action} size={20} tone="onAccent" />
      </View>
    </TouchTarget>
  );
}

function Readout({ clock, offset, state }: ReturnType<typeof useInstant>): ReactElement {
  const styles = useStyles();
  const line = { numberOfLines: 1, maxFontSizeMultiplier: ROW_TEXT_SCALE };
  return (
    <View style={styles.readout}>
      <View style={styles.instant}>
        <AppText testID="time-clock" kind="value" {...line} style={styles.figure}>
          {clock}
        </AppText>
        <AppText testID="time-label" kind="value" tone="accentText" {...line} style={styles.figure}>
          {offset}
        </AppText>
      </View>
      <AppText testID="time-kind" kind="caption" {...line} style={styles.state}>
        {state}
      </AppText>
    </View>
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

/** Play, the shown instant and the slider. They never fold away, even under the cell sheet. */
export const TimeControls = memo(function TimeControls(): ReactElement {
  const styles = useStyles();
  const clearOfTabs = { paddingBottom: useTabBarRoom() + OVERLAP };
  const { clock, offset, state } = useInstant();
  const underSheet = useMapChoices(({ cellId }) => cellId !== null);
  return (
    <View style={[styles.controls, underSheet && styles.divided, clearOfTabs]}>
      <View style={styles.row}>
        <PlayButton />
        <Readout {...{ clock, offset, state }} />
        <NowButton />
      </View>
      <TimeSlider spoken={[offset, clock, state].filter(Boolean).join(', ')} />
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  controls: { paddingTop: gap.xs, backgroundColor: colours.card },
  divided: { boxShadow: `0 -1px 0 ${colours.divider}` },
  row: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm + 2,
    marginBottom: -OVERLAP,
    paddingHorizontal: gap.float,
    pointerEvents: 'box-none',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colours.accentText,
  },
  opticalCentre: { paddingLeft: 3 },
  readout: { flex: 1, pointerEvents: 'none' },
  instant: { flexDirection: 'row', gap: gap.sm + 2 },
  figure: { lineHeight: 24 },
  state: { lineHeight: 15 },
  now: {
    paddingHorizontal: gap.float,
    paddingVertical: gap.sm - 1,
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: colours.accentWash,
  },
}));
