import { best, clockTime, PHRASES, type Alert } from '@storm-alert/domain';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { fateOf, issuedMsOf, type AlertGroup } from '../../core/outlook/history.ts';
import { hasExpired } from '../../core/push/voiceLine.ts';
import { useReader } from '../../state/radar/useOutlook.ts';
import { gap } from '../../theme/index.ts';
import { Icon } from '../kit/Icon.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { ButtonRow } from '../kit/Row.tsx';

export function openAlert({ id }: Alert): void {
  router.push({ pathname: '/alert/[id]', params: { id } });
}

export function placeNameOf({ placeName, erased }: Alert, t: TFunction): string {
  return placeName === null ? t('position.name') : erased ? t('alert.erasedPlace') : placeName;
}

/** One row for a group. It opens a lone alert, and unfolds several into a row each. */
export function GroupRows({ group }: { group: AlertGroup }): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const [open, setOpen] = useState(false);
  const [last, first] = [group[0], group.at(-1)!];
  const several = group.length > 1;
  const level = best(group, ({ intensity }) => intensity)!.intensity;
  const [since, until] = [dayAndTime(first.issuedAt, reader.language), clockTime(issuedMsOf(last))];
  const fates = new Set(group.flatMap((alert) => fateOf(alert) ?? []));
  const facts = [
    since.endsWith(until) ? since : `${since}–${until}`,
    several && t('alert.count', { count: group.length }),
    ...[...fates].map((fate) => t(`alert.fate.${fate}`)),
    hasExpired(last, reader.nowMs) && t('alert.expiredMark'),
  ];
  return (
    <View testID="alert-group">
      <ButtonRow
        icon={<LevelBadge level={level} />}
        label={placeNameOf(last, t)}
        hint={`${PHRASES[reader.language].fullName[level]}\n${facts.filter(Boolean).join(' · ')}`}
        aria-expanded={several ? open : undefined}
        onPress={() => (several ? setOpen(!open) : openAlert(last))}
      >
        {several ? (
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
        ) : null}
      </ButtonRow>
      <View style={styles.members}>
        {open && several && group.map((alert) => <GroupRows key={alert.id} group={[alert]} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ members: { paddingLeft: gap.xl } });
