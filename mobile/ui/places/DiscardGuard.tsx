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
  // Under another page, the question would seem to be about that one.
  const inFront = useIsFocused();
  usePreventRemove(unsaved && inFront, ({ data }) => setHeld(data.action));
  if (held && !inFront) setHeld(null);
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
