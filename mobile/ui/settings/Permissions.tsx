import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canHibernate, openSystemSettings } from '../../state/platform/systemSettings.ts';
import {
  askWhileUsing,
  useLocationAccess,
  type LocationAccess,
} from '../../state/position/locationAccess.ts';
import {
  askForNotifications,
  useNotificationAccess,
  type NotificationAccess,
} from '../../state/push/access.ts';
import { Card } from '../kit/Card.tsx';
import type { IconName } from '../kit/Icon.tsx';
import { Row, ButtonRow } from '../kit/Row.tsx';

interface Props {
  icon: IconName;
  subject: 'notifications' | 'location';
  access: NotificationAccess | LocationAccess | null;
  ask: () => unknown;
}

/** A permission never asked for is not listed in the system's settings, so its row asks. */
function PermissionRow({ icon, subject, access, ask }: Props): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'settings.permissions' });
  const words = {
    icon,
    label: t(subject),
    hint: access ? t(access === 'askable' ? 'denied' : access) : '–',
  };
  return access === 'unasked' || access === 'askable' ? (
    <ButtonRow {...words} onPress={ask} />
  ) : (
    <Row {...words} />
  );
}

export function Permissions(): ReactElement {
  const { t } = useTranslation();
  const system = { icon: 'options-outline', label: t('settings.permissions.system') } as const;
  return (
    <Card label={t('settings.permissions.title')}>
      <PermissionRow
        icon="notifications-outline"
        subject="notifications"
        access={useNotificationAccess()}
        ask={askForNotifications}
      />
      <PermissionRow
        icon="navigate-outline"
        subject="location"
        access={useLocationAccess()}
        ask={askWhileUsing}
      />
      {canHibernate() && (
        <ButtonRow
          icon="bed-outline"
          label={t('onboarding.hibernation.title')}
          hint={t('onboarding.hibernation.body')}
          onPress={openSystemSettings}
        />
      )}
      {openSystemSettings ? (
        <ButtonRow {...system} onPress={openSystemSettings} />
      ) : (
        <Row {...system} hint={t('common.browserSettings')} />
      )}
    </Card>
  );
}
