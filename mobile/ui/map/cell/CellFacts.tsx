import { clockTime, STORM_NAME, type StormCell } from '@storm-alert/domain';
import { townName } from '@storm-alert/domain/towns';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  arrivalsOf,
  compassPoint,
  townsOnPath,
  type Arrival,
} from '../../../core/radar/cellReport.ts';
import { ready } from '../../../core/radar/run.ts';
import { shownFrame } from '../../../core/timeline/timeline.ts';
import { useServerMinute } from '../../../state/clock.ts';
import { useLanguage } from '../../../state/device/language.ts';
import { usePlaces } from '../../../state/device/places.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { useRadar } from '../../../state/radar/useRadar.ts';
import { corner, gap, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { LevelBadge } from '../../kit/LevelBadge.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { phraseOf } from '../../outlook/outlookText.ts';

function Fact({
  icon,
  text,
  detail,
}: {
  icon: ReactNode;
  text: string;
  detail?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <View style={styles.icon}>{icon}</View>
      <View style={styles.words}>
        <AppText kind="row">{text}</AppText>
        {detail && <AppText kind="caption">{detail}</AppText>}
      </View>
    </View>
  );
}

function Heading({ cell }: { cell: StormCell }): ReactElement {
  const { t } = useTranslation();
  if (cell.speedKmh === 0)
    return (
      <Fact
        icon={<Icon name="pause-circle-outline" size={20} tone="secondary" />}
        text={t('cell.stationary')}
      />
    );
  const turned = { transform: [{ rotate: `${cell.directionDeg}deg` }] };
  return (
    <Fact
      icon={
        <View style={turned}>
          <Icon name="arrow-up" size={20} tone="secondary" />
        </View>
      }
      text={t('cell.heading', {
        direction: t(`cell.compass.${compassPoint(cell.directionDeg)}`),
        speed: Math.round(cell.speedKmh),
      })}
    />
  );
}

function ArrivalFact({
  arrival: { place, threat },
  nowMs,
}: {
  arrival: Arrival;
  nowMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const about = { name: place.name, radius: place.radiusKm };
  if (!threat)
    return (
      <Fact
        icon={<Icon name="location-outline" size={20} tone="secondary" />}
        text={t('cell.misses', about)}
        detail={t('cell.missesDetail', about)}
      />
    );
  const { key, values } = phraseOf(threat, nowMs);
  const words = { ...about, ...values };
  return (
    <Fact
      icon={<Icon name="location" size={20} tone="accentText" />}
      text={t(`cell.${key}`, words)}
      detail={t(`outlook.${key}Detail`, words)}
    />
  );
}

/** Where the cell goes from the latest observation, whichever stop the slider is at. */
const Forecast = memo(function Forecast({ cell }: { cell: StormCell }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const nowMs = useServerMinute();
  const places = usePlaces();
  const arrivals = useMemo(() => arrivalsOf(cell, places), [cell, places]);
  const towns = useMemo(() => townsOnPath(cell), [cell]);
  return (
    <>
      {arrivals.map((arrival) => (
        <ArrivalFact key={arrival.place.id} arrival={arrival} nowMs={nowMs} />
      ))}
      <View testID="towns-on-path" style={styles.towns}>
        <AppText kind="caption">{t(towns.length > 0 ? 'cell.towns' : 'cell.noTowns')}</AppText>
        {towns.map(({ town, contactMs }) => (
          <View key={`${town.name} ${town.province}`} accessible style={styles.town}>
            <AppText kind="caption" tone="body">
              {townName(town, language)}
            </AppText>
            <AppText kind="label" style={styles.townTime}>
              {contactMs <= nowMs ? t('time.present') : clockTime(contactMs)}
            </AppText>
          </View>
        ))}
      </View>
      {places.length === 0 && <AppText kind="caption">{t('cell.noPlaces')}</AppText>}
    </>
  );
});

/** A cell as it is at the shown instant, and what lies ahead of it. */
export function CellFacts({
  lastSeen,
  onClose,
}: {
  lastSeen: StormCell;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const frame = useTimeline(shownFrame)!;
  const { courses } = useRadar();
  const shown = ready(frame.cells)?.find(({ id }) => id === lastSeen.id);
  const latest = courses?.find(({ cell }) => cell.id === lastSeen.id)?.cell;
  const cell = shown ?? lastSeen;
  return (
    <View style={styles.facts}>
      <View style={styles.fact}>
        <LevelBadge level={cell.intensity} />
        <View style={styles.words}>
          <AppText kind="value" role="heading" style={styles.title}>
            {STORM_NAME[language][cell.intensity]}
          </AppText>
          <AppText kind="caption">
            {shown
              ? `${Math.round(cell.maxDbz)} dBZ · ${t(`cell.trend.${cell.trend}`)}`
              : t('cell.absent', { time: clockTime(frame.timeMs) })}
          </AppText>
        </View>
        <TouchTarget aria-label={t('cell.close')} onPress={onClose} style={styles.close}>
          <Icon name="close" tone="secondary" />
        </TouchTarget>
      </View>
      <Heading cell={cell} />
      {latest ? (
        <Forecast cell={latest} />
      ) : (
        <Fact
          icon={<Icon name="information-circle-outline" size={20} tone="secondary" />}
          text={t(courses ? 'cell.gone' : 'cell.noForecast')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  facts: {
    gap: gap.sm,
    marginHorizontal: gap.gutter,
    paddingBottom: gap.md,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: gap.md - 2 },
  icon: { width: 32, alignItems: 'center' },
  words: { flex: 1 },
  title: { fontSize: 19, lineHeight: 24 },
  close: { marginRight: -gap.sm },
  towns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.xs + 2 },
  town: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 1,
    paddingHorizontal: gap.sm + 2,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
    backgroundColor: colours.accentWash,
  },
  townTime: { fontSize: 12.5 },
}));
