import { ALERT_INTENSITIES, DELIVERY_MODES } from '@storm-alert/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSettings } from '../../state/device/settings.ts';
import { Card } from '../kit/Card.tsx';
import { Choices } from '../kit/Choices.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { TabPage } from '../kit/Page.tsx';
import { Row, ButtonRow } from '../kit/Row.tsx';
import { SyncMark } from '../places/SyncMark.tsx';
import { EditWarnings } from '../shell/Warnings.tsx';
import { LanguageChoice } from './LanguageChoice.tsx';
import { NightMode } from './NightMode.tsx';
import { Permissions } from './Permissions.tsx';
import { TestAlert } from './TestAlert.tsx';
import { YourData } from './YourData.tsx';

const DELIVERY_ICONS = {
  silent: 'chatbox-outline',
  vibrate: 'pulse-outline',
  sound: 'volume-high-outline',
  voice: 'megaphone-outline',
} as const;

export function SettingsList(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <TabPage title={t('tabs.settings')} mark={<SyncMark />}>
      <EditWarnings />
      <Choices
        label={t('delivery.title')}
        options={DELIVERY_MODES.map((value) => ({
          value,
          icon: DELIVERY_ICONS[value],
          label: t(`delivery.${value}.name`),
          hint: t(`delivery.${value}.hint`),
        }))}
        value={settings.deliveryMode}
        onChange={(deliveryMode) => changeSettings({ deliveryMode })}
      />
      {/* What a test found holds for the mode that it was sent in. */}
      <TestAlert key={settings.deliveryMode} />
      <Choices
        label={t('settings.intensity.title')}
        options={ALERT_INTENSITIES.map((value) => ({
          value,
          icon: <LevelBadge level={value} size={24} />,
          label: t(`settings.intensity.level${value}.name`),
          hint: t(`settings.intensity.level${value}.hint`),
        }))}
        value={settings.minIntensity}
        onChange={(minIntensity) => changeSettings({ minIntensity })}
      />
      <NightMode />
      <LanguageChoice />
      <Permissions />
      <Card label={t('settings.information')}>
        <Row
          icon="map-outline"
          label={t('settings.coverage.title')}
          hint={t('settings.coverage.body')}
        />
        <ButtonRow
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </Card>
      <YourData />
    </TabPage>
  );
}
