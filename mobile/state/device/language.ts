import type { Language } from '@storm-alert/domain';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { RESOURCES } from '../../core/i18n/resources.ts';
import { useStored } from './stored.ts';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: useStored.getState().settings.language,
  defaultNS: 'app',
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would only mangle names.
  interpolation: { escapeValue: false },
});

useStored.subscribe(({ settings: { language } }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
