import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockTime } from '@storm-alert/domain';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { LOCALE_TAG } from '../../core/i18n/locales.ts';
import { useLanguage } from '../../state/device/language.ts';
import { PillButton } from '../kit/PillButton.tsx';

export interface TimeFieldProps {
  label: string;
  /** As HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

/** A day on which no clock changes, so that every time exists. */
const PLAIN_DAY = new Date(2001, 0, 15);

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const language = useLanguage();
  const picker = {
    mode: 'time',
    value: parse(value, 'HH:mm', PLAIN_DAY),
    onValueChange: (_event: unknown, time: Date) => onChange(clockTime(time.getTime())),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={LOCALE_TAG[language]}
        aria-label={label}
      />
    );
  }
  return (
    <PillButton
      kind="tonal"
      label={value}
      accessibilityLabel={`${label} ${value}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  );
}
