import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useNotificationAccess } from '../../state/push/access.ts';
import { sendTestAlert, type TestResult } from '../../state/push/testAlert.ts';
import { Card } from '../kit/Card.tsx';
import { Icon } from '../kit/Icon.tsx';
import { ButtonRow } from '../kit/Row.tsx';

type Finding = TestResult | 'blocked' | 'browser';

/** The server knows neither that notifications are off, nor why a browser gets no push. */
function findingOf(result: TestResult, allowed: boolean): Finding {
  if (result === 'delivered' && !allowed) return 'blocked';
  return result === 'recorded' && Platform.OS === 'web' ? 'browser' : result;
}

export function TestAlert(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'testAlert' });
  const allowed = useNotificationAccess() === 'granted';
  const test = useMutation({
    mutationFn: async () => findingOf(await sendTestAlert(), allowed),
    networkMode: 'always',
  });
  const finding = test.data;
  const faulty = finding !== undefined && finding !== 'delivered';
  return (
    <Card>
      <ButtonRow
        icon="paper-plane-outline"
        label={t('name')}
        hint={t(finding ?? (test.isPending ? 'sending' : 'hint'))}
        aria-live="polite"
        disabled={test.isPending}
        onPress={() => test.mutate()}
      >
        {test.isPending && <ActivityIndicator size={18} />}
        {finding && (
          <Icon
            name={faulty ? 'alert-circle' : 'checkmark-circle'}
            size={24}
            tone={faulty ? 'danger' : 'accentText'}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
