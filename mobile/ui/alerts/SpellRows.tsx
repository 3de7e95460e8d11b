import { best, clockTime, PHRASES, type Alert } from '@storm-alert/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { fateOf, type Spell } from '../../core/outlook/history.ts';
import { hasExpired } from '../../core/push/voiceLine.ts';
import { useReader } from '../../state/radar/useOutlook.ts';
import { gap } from '../../theme/index.ts';
import { Icon } from '../kit/Icon.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { ButtonRow } from '../kit/Row.tsx';
import { distanceOf } from './AlertFacts.tsx';

export function openAlert({ id }: Alert): void {
  router.push({ pathname: '/alert/[id]', params: { id } });
}

export function usePlaceNameOf(): (alert: Alert) => string {
  const { t } = useTranslation();
  return ({ placeName, erased }) =>
    placeName === null ? t('position.name') : erased ? t('alert.erasedPlace') : placeName;
}

const dotted = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

/** A place's alerts from one storm spell: one row, which unfolds if there are several. */
export function SpellRows({ spell }: { spell: Spell }): ReactElement {
  const { t } = useTranslation();
  const { language, nowMs } = useReader();
  const name = usePlaceNameOf()(spell[0]);
  const [open, setOpen] = useState(false);
  const { fullName } = PHRASES[language];
  const [last, first] = [spell[0], spell.at(-1)!];
  const level = best(spell, ({ intensity }) => intensity)!.intensity;
  const clockOf = ({ issuedAt }: Alert): string => clockTime(Date.parse(issuedAt));
  const fates = (alerts: Alert[]): string[] =>
    [...new Set(alerts.flatMap((alert) => fateOf(alert) ?? []))].map((fate) =>
      t(`alert.fate.${fate}`),
    );
  const since = dayAndTime(first.issuedAt, language);

  if (first === last) {
    const expired = hasExpired(last, nowMs) && t('alert.expiredMark');
    return (
      <ButtonRow
        icon={<LevelBadge level={level} />}
        label={name}
        hint={`${fullName[level]}\n${dotted(since, ...fates(spell), expired)}`}
        onPress={() => openAlert(last)}
      />
    );
  }
  const period = clockOf(first) === clockOf(last) ? since : `${since}–${clockOf(last)}`;
  return (
    <View testID="alert-spell">
      <ButtonRow
        icon={<LevelBadge level={level} />}
        label={name}
        hint={[
          dotted(fullName[level], t('alert.count', { count: spell.length })),
          period,
          dotted(...fates(spell)),
        ]
          .join('\n')
          .trim()}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </ButtonRow>
      {open && (
        <View style={styles.members}>
          {spell.map((alert) => (
            <ButtonRow
              key={alert.id}
              icon={<LevelBadge level={alert.intensity} size={24} />}
              label={fullName[alert.intensity]}
              hint={dotted(
                clockOf(alert),
                !alert.erased && distanceOf(alert, t),
                ...fates([alert]),
              )}
              onPress={() => openAlert(alert)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ members: { paddingLeft: gap.xl } });
