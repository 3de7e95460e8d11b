import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import type { Watched } from '../../../state/radar/useWatched.ts';
import { corner, gap, PANEL_TEXT_SCALE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';

interface Props {
  watched: Watched[];
  chosen: Watched;
  onChoose: (place: Watched) => void;
}

export function PlaceChooser({ watched, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (place: Watched): string => place.name ?? t('position.name');
  const several = watched.length > 1;
  const anchor = (
    <TouchTarget
      aria-label={t('panel.choosePlace', { name: nameOf(chosen) })}
      onPress={() => (several ? setOpen(true) : onChoose(chosen))}
      style={styles.anchor}
    >
      <Icon
        name={chosen.name === undefined ? 'navigate' : 'location'}
        size={16}
        tone="accentText"
      />
      <AppText
        kind="row"
        numberOfLines={1}
        maxFontSizeMultiplier={PANEL_TEXT_SCALE}
        style={styles.name}
      >
        {nameOf(chosen)}
      </AppText>
      {several && <Icon name="caret-down" size={13} tone="secondary" />}
    </TouchTarget>
  );
  // Mounted only while open: a closed menu takes the keyboard's focus as it mounts.
  if (!open) return anchor;
  return (
    <Menu
      visible
      anchor={anchor}
      onDismiss={() => setOpen(false)}
      overlayAccessibilityLabel={t('layers.close')}
      contentStyle={styles.menu}
    >
      <ScrollView style={styles.list}>
        {watched.map((place) => (
          <Menu.Item
            key={place.id}
            title={nameOf(place)}
            trailingIcon={
              place === chosen ? () => <Icon name="checkmark" tone="accentText" /> : undefined
            }
            onPress={() => {
              setOpen(false);
              onChoose(place);
            }}
          />
        ))}
      </ScrollView>
    </Menu>
  );
}

const styles = StyleSheet.create({
  anchor: { flexDirection: 'row', justifyContent: 'flex-start', gap: gap.xs + 2 },
  name: { flexShrink: 1 },
  menu: { borderRadius: corner.menu },
  list: { maxHeight: 300 },
});
