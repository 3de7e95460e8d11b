import { townName, type Town } from '@storm-alert/domain/towns';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { searchTowns, townsNamed } from '../../core/places/townSearch.ts';
import { useLanguage } from '../../state/device/language.ts';
import { TOUCH_SIZE, typeScale } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Field, FieldError } from '../kit/Field.tsx';

const SHOWN_TOWNS = 6;
const MAX_QUERY_LENGTH = 100;

export interface TownSearchProps {
  query: string;
  /** The user tried to go on without choosing. */
  unchosen: boolean;
  onType: (query: string) => void;
  onChoose: (town: Town) => void;
  onUnchosen: () => void;
}

export function TownSearch(props: TownSearchProps): ReactElement {
  const { query, unchosen, onType } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const towns = useMemo(() => searchTowns(query, SHOWN_TOWNS), [query]);
  const noneFound = towns.length === 0 && query.trim() !== '';

  function choose(town: Town): void {
    Keyboard.dismiss();
    props.onChoose(town);
  }

  /** Only a whole name that one town bears is a choice: "Rome" is not Romentino. */
  function submit(): void {
    const named = townsNamed(query);
    if (named.length === 1) choose(named[0]!);
    else props.onUnchosen();
  }

  return (
    <>
      <Field
        icon="search"
        label={t('form.search')}
        placeholder={t('form.search')}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        error={unchosen}
        onChangeText={onType}
        onSubmitEditing={submit}
        autoCorrect={false}
        returnKeyType="search"
        action={
          query === ''
            ? undefined
            : { icon: 'close', label: t('form.clearSearch'), onPress: () => onType('') }
        }
      />
      {unchosen && <FieldError>{t(noneFound ? 'form.noTown' : 'form.unchosen')}</FieldError>}
      {noneFound && !unchosen && <AppText kind="label">{t('form.noTown')}</AppText>}
      {towns.length > 0 && (
        <View>
          {towns.map((town) => (
            <List.Item
              key={`${town.lat},${town.lon}`}
              role="button"
              title={`${townName(town, language)} (${town.province})`}
              titleNumberOfLines={2}
              titleStyle={typeScale.row}
              style={styles.town}
              onPress={() => choose(town)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ town: { minHeight: TOUCH_SIZE, justifyContent: 'center' } });
