import { tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { Alert } from './alert.ts';
import type { Intensity } from './intensity.ts';
import type { Language } from './subscription.ts';
import { MINUTE_MS, toIso } from './time.ts';

export const STORM_NAME: Readonly<Record<Language, Record<Intensity, string>>> = {
  en: {
    1: 'Weak thunderstorm',
    2: 'Moderate thunderstorm',
    3: 'Strong thunderstorm',
    4: 'Very strong thunderstorm',
  },
  it: {
    1: 'Temporale debole',
    2: 'Temporale moderato',
    3: 'Temporale forte',
    4: 'Temporale molto forte',
  },
  fr: { 1: 'Orage faible', 2: 'Orage modéré', 3: 'Orage fort', 4: 'Orage très fort' },
};

interface Phrases {
  expected: (storm: string, place: string | null, minutes: number) => string;
  arrived: (storm: string, place: string | null, radiusKm: number) => string;
  from: (radiusKm: number, clock: string) => string;
  now: (radiusKm: number) => string;
}

const PHRASES: Readonly<Record<Language, Phrases>> = {
  en: {
    expected: (storm, place, minutes) =>
      `${storm} expected at ${place ?? 'your position'} in about ${minutes} minutes`,
    arrived: (storm, place, km) => `${storm} within ${km} km of ${place ?? 'your position'} now`,
    from: (km, clock) => `Within ${km} km from ${clock}`,
    now: (km) => `It may be within ${km} km now`,
  },
  it: {
    expected: (storm, place, minutes) =>
      `${storm} previsto ${place === null ? 'sulla tua posizione' : `su ${place}`} tra circa ${minutes} minuti`,
    arrived: (storm, place, km) =>
      `${storm} in corso entro ${km} km ${place === null ? 'dalla tua posizione' : `da ${place}`}`,
    from: (km, clock) => `Entro ${km} km dalle ${clock}`,
    now: (km) => `Può essere entro ${km} km già adesso`,
  },
  fr: {
    expected: (storm, place, minutes) =>
      `${storm} attendu sur ${place ?? 'votre position'} dans environ ${minutes} minutes`,
    arrived: (storm, place, km) =>
      `${storm} en cours à moins de ${km} km de ${place ?? 'votre position'}`,
    from: (km, clock) => `À moins de ${km} km dès ${clock}`,
    now: (km) => `Il peut être à moins de ${km} km dès maintenant`,
  },
};

export type AlertFacts = Pick<
  Alert,
  'placeName' | 'radiusKm' | 'intensity' | 'etaMinutes' | 'contactAt'
>;

/** The line that a notification shows and voice mode speaks. */
export function alertSentence(alert: AlertFacts, language: Language): string {
  const storm = STORM_NAME[language][alert.intensity];
  // Control characters and bidi overrides in a name would break or reorder the rest of the line.
  const place = alert.placeName?.replace(/[\p{Cc}\s\u202A-\u202E\u2066-\u2069]+/gu, ' ') ?? null;
  return alert.etaMinutes === 0
    ? PHRASES[language].arrived(storm, place, alert.radiusKm)
    : PHRASES[language].expected(storm, place, alert.etaMinutes);
}

/** A 24-hour clock time, in the given IANA zone or else the machine's. */
export function clockTime(timeMs: number, timeZone?: string): string {
  if (!timeZone) return format(timeMs, 'HH:mm');
  // Ten times as fast as formatting in the zone, which counts when thousands of alerts go out.
  return toIso(timeMs + tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS).slice(11, 16);
}

/** The ETA is coarse and counts from a frame that is minutes old, so the body adds a clock time. */
export function notificationText(
  alert: AlertFacts,
  reader: { language: Language; timeZone?: string; nowMs: number },
): { title: string; body: string } {
  const { language, timeZone, nowMs } = reader;
  const contactMs = Date.parse(alert.contactAt);
  const lines = [alertSentence(alert, language)];
  if (alert.etaMinutes > 0) {
    lines.push(
      contactMs <= nowMs
        ? PHRASES[language].now(alert.radiusKm)
        : PHRASES[language].from(alert.radiusKm, clockTime(contactMs, timeZone)),
    );
  }
  return { title: STORM_NAME[language][alert.intensity], body: `${lines.join('. ')}.` };
}
