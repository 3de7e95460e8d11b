import { townName, type Town } from '@storm-alert/domain/towns';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { searchTowns } from '../../core/places/townSearch.ts';
import { useLanguage } from '../../state/device/language.ts';
import { gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Field } from '../kit/Field.tsx';
import { TouchTarget } from '../kit/TouchTarget.tsx';

const SHOWN_TOWNS = 6;

export function TownSearch({ onChoose }: { onChoose: (town: Town) => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const towns = useMemo(() => searchTowns(query, SHOWN_TOWNS), [query]);

  function choose(town: Town): void {
    Keyboard.dismiss();
    setQuery('');
    onChoose(town);
  }

  return (
    <>
      <Field
        icon="search"
        label={t('form.search')}
        placeholder={t('form.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => towns[0] && choose(towns[0])}
        autoCorrect={false}
        returnKeyType="search"
        action={
          query === ''
            ? undefined
            : { icon: 'close', label: t('form.clearSearch'), onPress: () => setQuery('') }
        }
      />
      {towns.length > 0 && (
        <View>
          {towns.map((town) => (
            <TouchTarget
              key={`${town.lat},${town.lon}`}
              onPress={() => choose(town)}
              style={styles.town}
            >
              <AppText kind="row">
                {townName(town, language)} <AppText tone="secondary">({town.province})</AppText>
              </AppText>
            </TouchTarget>
          ))}
        </View>
      )}
      {towns.length === 0 && query.trim() !== '' && (
        <AppText kind="caption">{t('form.noTown')}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  town: { alignItems: 'flex-start', paddingHorizontal: gap.md },
});
