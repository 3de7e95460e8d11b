import { clockTime } from '@storm-alert/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { reportStatus } from '../../core/position/reportStatus.ts';
import { DEVICE } from '../../core/stored/schema.ts';
import { usePhoneNow } from '../../state/clock.ts';
import { changeSettings, useSettings } from '../../state/device/settings.ts';
import { useStored } from '../../state/device/stored.ts';
import { useSyncState } from '../../state/device/sync.ts';
import { openSystemSettings } from '../../state/platform/systemSettings.ts';
import {
  enableCurrentPosition,
  useFollowsInBackground,
} from '../../state/position/currentPosition.ts';
import { useUserPosition } from '../../state/position/location.ts';
import {
  askAlways,
  askWhileUsing,
  canAsk,
  canBecomeAlways,
  useLocationAccess,
} from '../../state/position/locationAccess.ts';
import { AppText } from '../kit/AppText.tsx';
import { Card, CardBody } from '../kit/Card.tsx';
import { Confirm } from '../kit/Confirm.tsx';
import { Notice } from '../kit/Notice.tsx';
import { Row } from '../kit/Row.tsx';
import { Toggle } from '../kit/Toggle.tsx';
import { useSettingsWayOut } from '../shell/Warnings.tsx';
import { RadiusPicker } from './RadiusPicker.tsx';
import { SyncMark } from './SyncMark.tsx';
import { ThreatStatus } from './ThreatStatus.tsx';

function PositionStatus(): ReactElement {
  const { t } = useTranslation();
  const { currentPosRadiusKm } = useSettings();
  const report = useStored((state) => state.lastReport);
  const status = reportStatus(report, usePhoneNow());
  const fix = useUserPosition();
  const point = fix ?? report;
  if (status === 'outside') {
    return <Notice message={t('form.pointError.outside')} hint={t('position.outsideHint')} />;
  }
  if (status === 'unknown' || !point) {
    return <Notice message={t('position.unknown')} hint={t('position.unknownHint')} />;
  }
  return (
    <>
      {!fix && report && (
        <AppText kind="caption">{t('position.asOf', { time: clockTime(report.atMs) })}</AppText>
      )}
      <ThreatStatus lat={point.lat} lon={point.lon} radiusKm={currentPosRadiusKm} />
    </>
  );
}

function FollowWarning({ onAllowAlways }: { onAllowAlways: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const follows = useFollowsInBackground();
  if (canAsk(access)) {
    return (
      <Notice
        message={t('position.unasked')}
        action={{ label: t('position.allow'), onPress: askWhileUsing }}
      />
    );
  }
  if (follows !== false) return null;
  const action = { label: t('position.allowAlways'), onPress: onAllowAlways };
  return (
    <Notice
      quiet
      icon="information-circle-outline"
      message={t('position.lastKnown')}
      action={canBecomeAlways(access) ? action : undefined}
    />
  );
}

export function CurrentPosition(): ReactElement {
  const { t } = useTranslation();
  const { currentPosEnabled: on, currentPosRadiusKm } = useSettings();
  const access = useLocationAccess();
  // With the toggle on, an askable permission is one that has lapsed.
  const denied = access === 'denied' || (access === 'askable' && !on);
  const syncState = useSyncState(DEVICE);
  const viaSettings = useSettingsWayOut();
  const [disclosing, setDisclosing] = useState(false);

  /** Google wants our own words before its prompt. Apple's prompt carries them. */
  function offerAlways(otherwise?: () => void): void {
    if (Platform.OS === 'android') setDisclosing(true);
    else void askAlways(otherwise);
  }

  async function switchTo(wanted: boolean): Promise<void> {
    if (!wanted) changeSettings({ currentPosEnabled: false });
    else if (await enableCurrentPosition()) offerAlways();
  }

  const viaPrompt = { action: { label: t('position.allow'), onPress: () => switchTo(true) } };
  return (
    <Card>
      <Row
        icon="navigate-outline"
        label={t('position.name')}
        hint={on || denied ? undefined : t('position.off')}
      >
        <Toggle label={t('position.name')} on={on} disabled={denied} onChange={switchTo} />
      </Row>
      <CardBody testID="current-position">
        {denied && (
          <Notice
            quiet
            icon="information-circle-outline"
            message={t('position.denied')}
            {...(access === 'askable' ? viaPrompt : viaSettings)}
          />
        )}
        {on && <PositionStatus />}
        {on && <FollowWarning onAllowAlways={() => offerAlways(openSystemSettings)} />}
        {!denied && (
          <RadiusPicker
            label={t('position.radius')}
            value={currentPosRadiusKm}
            onChange={(km) => changeSettings({ currentPosRadiusKm: km })}
          />
        )}
        {(on || syncState !== 'synced') && <SyncMark subject={DEVICE} />}
        {disclosing && (
          <Confirm
            kind="quiet"
            title={t('onboarding.always.title')}
            body={t('onboarding.always.body')}
            cancel={t('onboarding.skip')}
            confirm={t('onboarding.next')}
            onConfirm={() => (setDisclosing(false), askAlways(openSystemSettings))}
            onCancel={() => setDisclosing(false)}
          />
        )}
      </CardBody>
    </Card>
  );
}
