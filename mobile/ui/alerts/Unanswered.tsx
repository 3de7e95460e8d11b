import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Notice } from '../kit/Notice.tsx';

/** A request that is still out, or that failed and can be tried again. Nothing once it is answered. */
export function Unanswered({
  query,
  message,
}: {
  query: UseQueryResult;
  message: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (query.isError || query.isPaused) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Notice quiet icon="cloud-offline-outline" message={message} action={action} />;
  }
  return query.isPending ? <ActivityIndicator aria-label={t('common.loading')} /> : null;
}
