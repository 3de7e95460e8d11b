import { en } from './en.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';

export const RESOURCES = { en: { app: en }, it: { app: it }, fr: { app: fr } };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof RESOURCES.en;
  }
}
