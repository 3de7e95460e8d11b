import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SERVER_URL } from '../../core/api/request.ts';
import { useStorageStatus, writeStoredState } from '../../state/device/stored.ts';
import { sync, useOverallSyncState } from '../../state/device/sync.ts';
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

/** Most changes are sent sooner, and a notice for each would make the page jump. */
const SLOW_SYNC_MS = 2000;

function useHasLasted(condition: boolean, forMs: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), forMs);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, forMs]);
  return condition && lasted;
}

/** What keeps an edit from taking effect. */
export function EditWarnings(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const syncState = useOverallSyncState();
  const slow = useHasLasted(syncState === 'pending', SLOW_SYNC_MS);
  const writeFailed = useStorageStatus((status) => status.lastWriteFailed);
  const label = t('common.retry');
  return (
    <>
      {writeFailed && (
        <Notice message={t('warnings.writeFailed')} action={{ label, onPress: writeStoredState }} />
      )}
      {!online && <Notice quiet icon="cloud-offline-outline" message={t('warnings.offline')} />}
      {online && slow && <Notice quiet icon="time-outline" message={t('warnings.syncSlow')} />}
      {online && syncState === 'failed' && (
        <Notice message={t('warnings.syncFailed')} action={{ label, onPress: sync }} />
      )}
    </>
  );
}
