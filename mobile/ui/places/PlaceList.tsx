import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaces } from '../../state/device/places.ts';
import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Card, CardBody } from '../kit/Card.tsx';
import { IconButton } from '../kit/IconButton.tsx';
import { TabPage } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { DeliveryWarnings, EditWarnings } from '../shell/Warnings.tsx';
import { CurrentPosition } from './CurrentPosition.tsx';
import { PlaceRow } from './PlaceRow.tsx';
import { SyncMark } from './SyncMark.tsx';
import { WaitingForm } from './WaitingForm.tsx';

const openForm = (): void => router.navigate('/place');

export function PlaceList(): ReactElement {
  const { t } = useTranslation();
  const places = usePlaces();
  const actions = (
    <>
      <IconButton
        raised
        icon="time-outline"
        label={t('alert.history')}
        onPress={() => router.navigate('/history')}
      />
      <IconButton raised icon="add" label={t('places.add')} onPress={openForm} />
    </>
  );
  return (
    <TabPage title={t('tabs.places')} mark={<SyncMark />} actions={actions}>
      <DeliveryWarnings />
      <EditWarnings />
      <WaitingForm />
      <CurrentPosition />
      <Card label={t('places.saved')}>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
        {places.length === 0 && (
          <CardBody>
            <AppText style={styles.prompt}>{t('places.empty')}</AppText>
            <PillButton icon="add" label={t('places.add')} onPress={openForm} />
          </CardBody>
        )}
      </Card>
    </TabPage>
  );
}

const styles = StyleSheet.create({ prompt: { textAlign: 'center', paddingBottom: gap.xs } });
