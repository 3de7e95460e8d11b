import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRadar } from '../../state/radar/useRadar.ts';
import { Card } from '../kit/Card.tsx';
import { Icon } from '../kit/Icon.tsx';
import { Notice } from '../kit/Notice.tsx';
import { StackPage } from '../kit/Page.tsx';
import { Row, ButtonRow } from '../kit/Row.tsx';

const LIMITS = [
  ['lightning', 'flash-outline'],
  ['official', 'shield-outline'],
  ['forecast', 'cloudy-outline'],
  ['mute', 'volume-mute-outline'],
] as const;

const GEOGRAPHY_CREDITS =
  'Mapbox · OpenStreetMap · Natural Earth · GSHHG (LGPL) · GeoNames (CC BY 4.0) · ISTAT (CC BY 3.0 IT) · Etalab (Licence Ouverte)';

export function AboutData(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'about' });
  const { credits, mode } = useRadar();
  return (
    <StackPage title={t('title')}>
      {mode === 'stand-in' && <Notice message={t('simulated')} />}
      {mode === 'replay' && <Notice message={t('replayed')} />}
      <Card label={t('limits')}>
        {LIMITS.map(([limit, icon]) => (
          <Row key={limit} icon={icon} label={t(`${limit}.name`)} hint={t(`${limit}.hint`)} />
        ))}
      </Card>
      <Card label={t('sources')}>
        {mode === null && <Row label={t('noSources')} />}
        {credits.map(({ name, licence, url }) =>
          url.startsWith('https://') ? (
            <ButtonRow
              key={name}
              role="link"
              label={name}
              hint={licence}
              onPress={() => openURL(url)}
            >
              <Icon name="open-outline" size={18} tone="secondary" />
            </ButtonRow>
          ) : (
            <Row key={name} label={name} hint={licence} />
          ),
        )}
        <Row label={t('geography')} hint={GEOGRAPHY_CREDITS} />
      </Card>
      <Card label={t('privacy')}>
        <Row icon="lock-closed-outline" label={t('stored.name')} hint={t('stored.hint')} />
      </Card>
    </StackPage>
  );
}
