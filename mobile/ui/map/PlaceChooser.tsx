import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import type { Watched } from '../../state/radar/useWatched.ts';
import { corner, gap } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { Glyph } from '../Glyph.tsx';
import { Tap } from '../Tap.tsx';
import { PANEL_TEXT_SCALE } from './metrics.ts';

interface Props {
  watched: Watched[];
  chosen: Watched;
  onChoose: (place: Watched) => void;
}

export function PlaceChooser({ watched, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation('map');
  const [open, setOpen] = useState(false);
  const nameOf = (place: Watched): string => place.name ?? t('here');
  const several = watched.length > 1;
  const anchor = (
    <Tap
      aria-label={t('panel.choosePlace', { name: nameOf(chosen) })}
      onPress={() => (several ? setOpen(true) : onChoose(chosen))}
      style={styles.anchor}
    >
      <Glyph
        name={chosen.name === undefined ? 'navigate' : 'location'}
        size={16}
        tone="accentText"
      />
      <Copy
        kind="row"
        numberOfLines={1}
        maxFontSizeMultiplier={PANEL_TEXT_SCALE}
        style={styles.name}
      >
        {nameOf(chosen)}
      </Copy>
      {several && <Glyph name="caret-down" size={13} tone="secondary" />}
    </Tap>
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
              place === chosen ? () => <Glyph name="checkmark" tone="accentText" /> : undefined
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
