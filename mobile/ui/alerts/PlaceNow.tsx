import type { Words } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Notice } from '../kit/Notice.tsx';
import { OutlookCard } from '../outlook/OutlookCard.tsx';

/** The outlook of an alert's place at this moment and, under a threat, what to do about the worst of it. */
export function PlaceNow({ words }: { words: Words }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.now}>
      <AppText role="heading" kind="group" style={styles.inset}>
        {t('alert.now')}
      </AppText>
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
