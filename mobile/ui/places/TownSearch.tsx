import { townName, type Town } from '@storm-alert/domain/towns';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { searchTowns } from '../../core/places/townSearch.ts';
import { useLanguage } from '../../state/language.ts';
import { gap } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { Field } from '../Field.tsx';
import { IconButton } from '../IconButton.tsx';
import { Tap } from '../Tap.tsx';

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
        glyph="search"
        label={t('form.search')}
        placeholder={t('form.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => towns[0] && choose(towns[0])}
        autoCorrect={false}
        returnKeyType="search"
      >
        {query !== '' && (
          <IconButton glyph="close" label={t('form.clearSearch')} onPress={() => setQuery('')} />
        )}
      </Field>
      {towns.length > 0 && (
        <View>
          {towns.map((town) => (
            <Tap key={`${town.lat},${town.lon}`} onPress={() => choose(town)} style={styles.town}>
              <Copy kind="row">
                {townName(town, language)} <Copy tone="secondary">({town.province})</Copy>
              </Copy>
            </Tap>
          ))}
        </View>
      )}
      {towns.length === 0 && query.trim() !== '' && <Copy kind="caption">{t('form.noTown')}</Copy>}
    </>
  );
}

const styles = StyleSheet.create({
  town: { alignItems: 'flex-start', paddingHorizontal: gap.md },
});
