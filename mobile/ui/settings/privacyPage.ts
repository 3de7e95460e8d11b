import { Linking } from 'react-native';

import { urlOf } from '../../core/api/request.ts';
import { i18n } from '../../state/device/language.ts';
import { showToast } from '../kit/Toast.tsx';

export function openPrivacyPage(): void {
  const address = urlOf(`/privacy?lang=${i18n.language}`);
  Linking.openURL(address).catch(() => showToast(i18n.t('data.pageFailed')));
}
