import { en as mapEn } from './map/en.ts';
import { fr as mapFr } from './map/fr.ts';
import { it as mapIt } from './map/it.ts';
import { en as outlookEn } from './outlook/en.ts';
import { fr as outlookFr } from './outlook/fr.ts';
import { it as outlookIt } from './outlook/it.ts';
import { en as screensEn } from './screens/en.ts';
import { fr as screensFr } from './screens/fr.ts';
import { it as screensIt } from './screens/it.ts';

export const RESOURCES = {
  en: { app: { ...screensEn, ...mapEn, ...outlookEn } },
  it: { app: { ...screensIt, ...mapIt, ...outlookIt } },
  fr: { app: { ...screensFr, ...mapFr, ...outlookFr } },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof RESOURCES.en;
  }
}
