import { clockTime, headingWords, PHRASES, shownDbz, type StormCell } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ready } from '../../../core/radar/run.ts';
import { shownFrame } from '../../../core/timeline/timeline.ts';
import { useLanguage } from '../../../state/device/language.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { recentSky } from '../../../state/radar/useOutlook.ts';
import { gap, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { LevelBadge } from '../../kit/LevelBadge.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { CellForecast } from './CellForecast.tsx';
import { Fact } from './Fact.tsx';

/** One sighting of a cell: its level, figure, trend and motion. */
function Sighting({ cell, tense }: { cell: StormCell; tense: 'present' | 'past' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { fullName, hazards } = PHRASES[language];
  const time = clockTime(Date.parse(cell.frameTime));
  const first = tense === 'past' ? t('cell.at', { time }) : hazards[cell.intensity];
  const facts = [first, `${shownDbz(cell)} dBZ`, t(`cell.trend.${cell.trend}`)];
  return (
    <View accessible testID={`sighting-${tense}`} style={styles.sighting}>
      <LevelBadge level={cell.intensity} />
      <View style={styles.words}>
        <AppText kind="value" role="heading" style={styles.title}>
          {fullName[cell.intensity]}
        </AppText>
        <AppText kind="caption">{facts.join(' · ')}</AppText>
        <AppText kind="label" tone="body">
          {headingWords(cell, language)}
        </AppText>
      </View>
    </View>
  );
}

/** A cell as it was at a past stop and, apart from that, as it is and what lies ahead of it. */
export function CellFacts({
  lastSeen,
  onClose,
}: {
  lastSeen: StormCell;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useTimeline(shownFrame)!;
  const sky = useTimeline(recentSky);
  const course = sky?.courses.find(({ cell }) => cell.id === lastSeen.id);
  const inPast = frame.timeMs < (sky?.observedMs ?? Infinity);
  const then = inPast ? ready(frame.cells)?.find(({ id }) => id === lastSeen.id) : undefined;
  const earlier = then ?? (course ? undefined : lastSeen);
  return (
    <View style={styles.facts}>
      {inPast && !then && ready(frame.cells) && (
        <Fact icon="time-outline" title={t('cell.absent', { time: clockTime(frame.timeMs) })} />
      )}
      {earlier && <Sighting cell={earlier} tense="past" />}
      {sky && course ? (
        <>
          {inPast && (
            <AppText kind="caption" style={styles.divide}>
              {t('cell.latest', { time: clockTime(sky.observedMs) })}
            </AppText>
          )}
          <Sighting cell={course.cell} tense="present" />
          <CellForecast sky={sky} course={course} />
        </>
      ) : (
        <Fact icon="information-circle-outline" title={t(sky ? 'cell.gone' : 'cell.noForecast')} />
      )}
      <TouchTarget aria-label={t('cell.close')} onPress={onClose} style={styles.close}>
        <Icon name="close" tone="secondary" />
      </TouchTarget>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  facts: { gap: gap.sm, paddingHorizontal: gap.gutter, paddingTop: gap.xs, paddingBottom: gap.md },
  sighting: { flexDirection: 'row', gap: gap.md - 2 },
  words: { flex: 1 },
  title: { fontSize: 19, lineHeight: 24, paddingRight: gap.xxl },
  divide: { paddingTop: gap.sm, borderTopWidth: 1, borderTopColor: colours.divider },
  close: {
    position: 'absolute',
    top: 0,
    right: gap.xs,
    justifyContent: 'flex-start',
    paddingTop: gap.xs,
  },
}));
