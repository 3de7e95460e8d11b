import { en as appEn } from './app/en.ts';
import { fr as appFr } from './app/fr.ts';
import { it as appIt } from './app/it.ts';
import { en as mapEn } from './map/en.ts';
import { fr as mapFr } from './map/fr.ts';
import { it as mapIt } from './map/it.ts';

export const RESOURCES = {
  en: { app: appEn, map: mapEn },
  it: { app: appIt, map: mapIt },
  fr: { app: appFr, map: mapFr },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof RESOURCES.en;
  }
}
