import { clockTime, MINUTE_MS, slotOf } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { lastStormMs } from '../../../core/outlook/lastStorm.ts';
import type { Report } from '../../../core/outlook/report.ts';
import { useServerMinute } from '../../../state/clock.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { gap } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Fact } from '../cell/Fact.tsx';

/** With large text it scrolls, and leaves some of the map. */
const SCREEN_SHARE = 0.3;

/** The unfolded panel: the advice, the wait after a storm, and what radar cannot tell. */
export function WhatToDo({ place, words, outlook }: Report): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerMinute();
  const run = useTimeline((timeline) => timeline.run);
  const lastMs = useMemo(() => run && lastStormMs(run, place), [run, place]);
  const maxHeight = SCREEN_SHARE * useWindowDimensions().height;
  return (
    <ScrollView testID="what-to-do" style={{ maxHeight }} contentContainerStyle={styles.facts}>
      {words.advice && <Fact icon="home-outline" title={words.advice} />}
      {outlook && lastMs !== null && (
        <Fact
          icon="time-outline"
          title={t('panel.lastStorm', {
            km: place.radiusKm,
            time: clockTime(lastMs),
            minutes: slotOf(nowMs - lastMs) / MINUTE_MS,
          })}
          lines={[t('panel.wait')]}
        />
      )}
      <AppText kind="caption">{t('alert.limits')}</AppText>
      <AppText kind="caption">{t('panel.stripKey')}</AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  facts: { gap: gap.xs + 2, paddingHorizontal: gap.gutter, paddingVertical: gap.sm },
});
