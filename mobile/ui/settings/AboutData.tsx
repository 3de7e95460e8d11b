import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useRadar } from '../../state/radar/useRadar.ts';
import { Card } from '../kit/Card.tsx';
import { Notice } from '../kit/Notice.tsx';
import { StackPage } from '../kit/Page.tsx';
import { LinkRow, Row } from '../kit/Row.tsx';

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
  const { t: tApp } = useTranslation();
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
            <LinkRow key={name} label={name} hint={licence} onPress={() => Linking.openURL(url)} />
          ) : (
            <Row key={name} label={name} hint={licence} />
          ),
        )}
        <Row label={t('geography')} hint={GEOGRAPHY_CREDITS} />
      </Card>
      <Card label={tApp('data.title')}>
        <Row
          icon="lock-closed-outline"
          label={tApp('data.kept.name')}
          hint={tApp('data.kept.hint')}
        />
      </Card>
    </StackPage>
  );
}
