import { clockTime, type Language } from '@storm-alert/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOCALE_TAG } from '../../core/i18n/locales.ts';
import { useLanguage } from '../../state/device/language.ts';
import { useOnline } from '../../state/platform/connection.ts';
import { useMapChoices } from '../../state/radar/mapChoices.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useListingStatus } from '../../state/radar/useListing.ts';
import { useRadar } from '../../state/radar/useRadar.ts';
import { useStations } from '../../state/radar/useStations.ts';
import { gap, TOUCH_SIZE } from '../../theme/index.ts';
import { Capsule, type Status } from './Capsule.tsx';

function dateOf(timeMs: number, language: Language, year?: 'numeric'): string {
  return new Date(timeMs).toLocaleDateString(LOCALE_TAG[language], {
    day: 'numeric',
    month: 'short',
    year,
  });
}

/** The one thing that matters most about the radar's age and the link to it. */
function useStatus(): Status {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const listing = useListingStatus();
  const { latestMs, freshness } = useRadar();
  const today = useTimeline(({ nowMs }) => latestMs !== null && isSameDay(latestMs, nowMs));
  const cutOff = !online ? 'offline' : listing === 'unreachable' ? listing : null;

  if (latestMs === null) {
    if (cutOff) return { icon: 'cloud-offline-outline', text: t(`header.${cutOff}Empty`) };
    if (listing === 'empty') return { icon: 'warning-outline', text: t('header.empty') };
    return { text: t('header.waiting') };
  }
  const clock = clockTime(latestMs);
  const time = today ? clock : t('header.dated', { clock, date: dateOf(latestMs, language) });
  if (cutOff) return { icon: 'cloud-offline-outline', text: t(`header.${cutOff}`, { time }) };
  const text = t('header.updated', { time });
  if (freshness === 'fresh') return { text };
  return { icon: 'time-outline', text, spoken: t('header.late', { time }) };
}

/** Whatever else limits what the Map can be trusted for. */
function useNotes(): string[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { latestMs, mode } = useRadar();
  const radarOn = useMapChoices((choices) => choices.radarOn);
  const { state } = useStations();
  const elsewhere = useTimeline(
    ({ pinnedMs, playing }) => state === 'shown' && (playing || pinnedMs !== null),
  );
  return [
    mode === 'stand-in' && t('header.simulated'),
    mode === 'replay' && t('header.replay', { date: dateOf(latestMs!, language, 'numeric') }),
    !radarOn && t('header.radarOff'),
    elsewhere && t('temperatures.current'),
    state !== null && state !== 'shown' && t(`temperatures.${state}`),
  ].filter((note) => note !== false);
}

export const StatusHeader = memo(function StatusHeader({ top }: { top: number }): ReactElement {
  return (
    <View style={[styles.header, { top }]}>
      <Capsule {...useStatus()} notes={useNotes()} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: gap.float,
    right: gap.float + TOUCH_SIZE + gap.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
