import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SERVER_URL } from '../../core/api/request.ts';
import { useLanguage } from '../../state/device/language.ts';
import { showToast } from '../kit/Toast.tsx';

/** Returns the function that opens the server's privacy page, in the app's language. */
export function usePrivacyPage(): () => void {
  const { t } = useTranslation();
  const language = useLanguage();
  return () =>
    void Linking.openURL(`${SERVER_URL}/privacy?lang=${language}`).catch(() =>
      showToast(t('data.pageFailed')),
    );
}
