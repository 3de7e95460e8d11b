import { en } from './en.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';
import { en as outlookEn } from './outlook/en.ts';
import { fr as outlookFr } from './outlook/fr.ts';
import { it as outlookIt } from './outlook/it.ts';
import { en as pictureEn } from './picture/en.ts';
import { fr as pictureFr } from './picture/fr.ts';
import { it as pictureIt } from './picture/it.ts';
import { en as screenEn } from './screen/en.ts';
import { fr as screenFr } from './screen/fr.ts';
import { it as screenIt } from './screen/it.ts';

export const RESOURCES = {
  en: { app: { ...en, ...outlookEn, ...pictureEn, ...screenEn } },
  fr: { app: { ...fr, ...outlookFr, ...pictureFr, ...screenFr } },
  it: { app: { ...it, ...outlookIt, ...pictureIt, ...screenIt } },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof RESOURCES.en;
  }
}
