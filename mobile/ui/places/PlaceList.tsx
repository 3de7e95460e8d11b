import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaces } from '../../state/places.ts';
import { gap } from '../../theme/index.ts';
import { Card, CardBody } from '../Card.tsx';
import { IconButton } from '../IconButton.tsx';
import { Copy } from '../Copy.tsx';
import { TabPage } from '../Page.tsx';
import { Pill } from '../Pill.tsx';
import { DeliveryWarnings, EditWarnings } from '../Warnings.tsx';
import { CurrentPosition } from './CurrentPosition.tsx';
import { PlaceRow } from './PlaceRow.tsx';

const openForm = (): void => router.push('/place');

export function PlaceList(): ReactElement {
  const { t } = useTranslation();
  const places = usePlaces();
  const actions = (
    <>
      <IconButton
        raised
        glyph="time-outline"
        label={t('alert.history')}
        onPress={() => router.push('/history')}
      />
      {places.length > 0 && (
        <IconButton raised glyph="add" label={t('places.add')} onPress={openForm} />
      )}
    </>
  );
  return (
    <TabPage title={t('tabs.places')} actions={actions}>
      <DeliveryWarnings />
      <EditWarnings />
      <CurrentPosition />
      <Card label={t('places.saved')}>
        {places.map((place) => (
          <PlaceRow key={place.id} {...place} />
        ))}
        {places.length === 0 && (
          <CardBody>
            <Copy style={styles.prompt}>{t('places.empty')}</Copy>
            <Pill glyph="add" label={t('places.add')} onPress={openForm} />
          </CardBody>
        )}
      </Card>
    </TabPage>
  );
}

const styles = StyleSheet.create({ prompt: { textAlign: 'center', paddingBottom: gap.xs } });
