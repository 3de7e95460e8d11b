import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from '../kit/Confirm.tsx';

/** Asks before the page is left with unsaved changes, by any button or gesture. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  // A form that another page closes is kept as a waiting draft, so nothing is lost.
  const inFront = useIsFocused();
  usePreventRemove(unsaved && inFront, ({ data }) => setHeld(data.action));
  if (!held) return null;
  return (
    <Confirm
      title={t('form.discard.title')}
      body={t('form.discard.body')}
      confirm={t('form.discard.confirm')}
      onConfirm={() => navigation.dispatch(held)}
      onCancel={() => setHeld(null)}
    />
  );
}
