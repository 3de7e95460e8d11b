import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSettings } from '../../state/device/settings.ts';
import { Card } from '../kit/Card.tsx';
import { Row } from '../kit/Row.tsx';
import { Toggle } from '../kit/Toggle.tsx';
import { TimeField } from './TimeField';

export function NightMode(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'settings.night' });
  const { nightMode, nightStart, nightEnd } = useSettings();
  return (
    <Card label={t('title')}>
      <Row icon="moon-outline" label={t('name')} hint={t('hint')}>
        <Toggle
          label={t('name')}
          on={nightMode}
          onChange={(on) => changeSettings({ nightMode: on })}
        />
      </Row>
      {nightMode && (
        <Row label={t('start')}>
          <TimeField
            label={t('start')}
            value={nightStart}
            onChange={(time) => changeSettings({ nightStart: time })}
          />
        </Row>
      )}
      {nightMode && (
        <Row label={t('end')} hint={nightStart === nightEnd ? t('empty') : undefined}>
          <TimeField
            label={t('end')}
            value={nightEnd}
            onChange={(time) => changeSettings({ nightEnd: time })}
          />
        </Row>
      )}
    </Card>
  );
}
