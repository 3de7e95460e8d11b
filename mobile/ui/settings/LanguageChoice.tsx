import { LANGUAGES, type Language } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSettings } from '../../state/device/settings.ts';
import { Choices } from '../kit/Choices.tsx';

/** Each in its own words, so that anyone can find theirs. */
const NAMES: Record<Language, string> = { it: 'Italiano', en: 'English', fr: 'Français' };

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: NAMES[value] }))}
      value={useSettings().language}
      onChange={(language) => changeSettings({ language })}
    />
  );
}
