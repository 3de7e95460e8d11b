import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '../../../core/outlook/report.ts';
import { choose } from '../../../state/radar/mapChoices.ts';
import { BarButton } from './BarButton.tsx';

/** Saves a tapped spot as a place, or lets it go. */
export function SpotButtons({ place, words }: Report): ReactElement {
  const { t } = useTranslation();
  const params = { lat: place.lat.toFixed(5), lon: place.lon.toFixed(5) };
  return (
    <>
      <BarButton
        words={words}
        icon="add-circle"
        text={t('form.save')}
        aria-label={t('panel.saveSpot')}
        onPress={() => router.push({ pathname: '/place', params })}
      />
      <BarButton
        words={words}
        icon="close"
        aria-label={t('cell.close')}
        onPress={() => choose({ spot: null })}
      />
    </>
  );
}
