import { clockTime, type Language } from '@storm-alert/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';

/** For the system's voice and time picker. All three keep a 24-hour clock. */
export const LOCALE_TAG: Record<Language, string> = { it: 'it-IT', en: 'en-GB', fr: 'fr-FR' };

const LOCALES = { en: enGB, it, fr };

/** Such as "11 Jul, 23:20", in the phone's time zone. */
export function dayAndTime(instant: string, language: Language): string {
  const timeMs = Date.parse(instant);
  return `${format(timeMs, 'd MMM', { locale: LOCALES[language] })}, ${clockTime(timeMs)}`;
}
