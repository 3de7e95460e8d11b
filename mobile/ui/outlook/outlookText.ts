import { clockTime, MINUTE_MS, STORM_NAME, type Language, type Threat } from '@storm-alert/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Outlook } from '../../core/radar/outlook.ts';
import { useServerMinute } from '../../state/clock.ts';
import { useLanguage } from '../../state/device/language.ts';

export interface OutlookText {
  headline: string;
  detail: string | null;
}

/** The key of a threat's words at this moment, and what fills them. */
export function phraseOf(
  threat: Threat,
  nowMs: number,
): {
  key: 'overhead' | 'near' | 'due' | 'approaching';
  values: { time: string; minutes: number; distance: number };
} {
  const minutes = Math.round((threat.contactMs - nowMs) / MINUTE_MS);
  return {
    key: threat.kind === 'approaching' && minutes <= 0 ? 'due' : threat.kind,
    values: {
      time: clockTime(threat.contactMs),
      minutes,
      distance: Math.max(1, Math.round(threat.distanceKm)),
    },
  };
}

function textOf(outlook: Outlook, nowMs: number, language: Language, t: TFunction): OutlookText {
  if (outlook.kind === 'threat') {
    const { key, values } = phraseOf(outlook.threat, nowMs);
    const words = {
      ...values,
      storm: STORM_NAME[language][outlook.threat.cell.intensity],
      radius: outlook.radiusKm,
    };
    return { headline: t(`outlook.${key}`, words), detail: t(`outlook.${key}Detail`, words) };
  }
  if (outlook.kind === 'clear') {
    return {
      headline: t('outlook.clear'),
      detail: t('outlook.clearDetail', {
        radius: outlook.radiusKm,
        time: clockTime(outlook.untilMs),
      }),
    };
  }
  if (outlook.kind === 'noPosition') return { headline: t('position.unknown'), detail: null };
  const unknown = outlook.kind === 'noRadar' || outlook.kind === 'unobserved';
  return {
    headline: t(`outlook.${outlook.kind}`),
    detail: unknown ? t('outlook.unknownDetail') : null,
  };
}

/** The one wording of a place's outlook, on the Map and in Places. */
export function useOutlookText(outlook: Outlook): OutlookText {
  return textOf(outlook, useServerMinute(), useLanguage(), useTranslation().t);
}
