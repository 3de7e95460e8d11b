import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../core/outlook/report.ts';
import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Notice } from '../kit/Notice.tsx';
import { OutlookCard } from '../outlook/OutlookCard.tsx';
import { Whereabouts } from '../places/Whereabouts.tsx';

/** The outlook of an alert's place at this moment. It names the spot, which may since have moved. */
export function PlaceNow({ place, words }: Report): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.now}>
      <View style={styles.inset}>
        <AppText role="heading" kind="group">
          {t('alert.now')}
        </AppText>
        <Whereabouts {...place} />
      </View>
      <OutlookCard large words={words} />
      {words.advice && <Notice quiet icon="home-outline" message={words.advice} />}
      <AppText kind="caption" style={styles.inset}>
        {t('alert.limits')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  now: { gap: gap.sm },
  inset: { paddingHorizontal: gap.sm },
});
