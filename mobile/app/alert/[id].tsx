import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertDetail } from '../../ui/alerts/AlertDetail.tsx';

export default function AlertRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertDetail id={id} />;
}
