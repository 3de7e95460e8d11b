import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SERVER_URL } from '../../core/api/request.ts';
import { useStorageStatus, useStored, writeStoredState } from '../../state/device/stored.ts';
import { sync, useSyncState } from '../../state/device/sync.ts';
import { useServerDown } from '../../state/device/useServerDown.ts';
import { useOnline } from '../../state/platform/connection.ts';
import { openSystemSettings } from '../../state/platform/systemSettings.ts';
import { askForNotifications, useNotificationAccess } from '../../state/push/access.ts';
import { refreshToken, useLacksToken } from '../../state/push/token.ts';
import { Notice, type NoticeProps } from '../kit/Notice.tsx';

/** The way out of a permission that only the system's settings can now give. */
export function useSettingsWayOut(): Pick<NoticeProps, 'action' | 'hint'> {
  const { t } = useTranslation();
  return openSystemSettings
    ? { action: { label: t('common.openSettings'), onPress: openSystemSettings } }
    : { hint: t('common.browserSettings') };
}

/** What keeps any alert from reaching this phone. */
export function DeliveryWarnings(): ReactElement {
  const { t } = useTranslation();
  const access = useNotificationAccess();
  const lacksToken = useLacksToken();
  const viaSettings = useSettingsWayOut();
  const viaPrompt = { action: { label: t('warnings.enable'), onPress: askForNotifications } };
  return (
    <>
      {Platform.OS !== 'web' && !SERVER_URL && <Notice message={t('warnings.noServer')} />}
      {(access === 'denied' || access === 'unasked') && (
        <Notice
          icon="notifications-off-outline"
          message={t('warnings.notifications')}
          {...(access === 'denied' ? viaSettings : viaPrompt)}
        />
      )}
      {access === 'granted' && lacksToken && (
        <Notice
          message={t('warnings.noToken')}
          action={{ label: t('common.retry'), onPress: refreshToken }}
        />
      )}
    </>
  );
}

export function ErasureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const erasing = useStored((state) => state.erasing);
  return erasing ? <Notice quiet icon="time-outline" message={t('data.erase.waiting')} /> : null;
}

/** What keeps an edit from taking effect. */
export function EditWarnings(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const serverDown = useServerDown();
  const syncState = useSyncState();
  const writeFailed = useStorageStatus((status) => status.lastWriteFailed);
  const label = t('common.retry');
  return (
    <>
      {writeFailed && (
        <Notice message={t('warnings.writeFailed')} action={{ label, onPress: writeStoredState }} />
      )}
      {!online && <Notice quiet icon="cloud-offline-outline" message={t('warnings.offline')} />}
      {online && (serverDown || syncState === 'failed') && (
        <Notice
          icon="cloud-offline-outline"
          message={t(serverDown ? 'warnings.serverDown' : 'sync.failed')}
          hint={t(syncState === 'synced' ? 'warnings.alertsAtRisk' : 'warnings.unsent')}
          action={syncState === 'failed' ? { label, onPress: sync } : undefined}
        />
      )}
      <ErasureNotice />
    </>
  );
}
