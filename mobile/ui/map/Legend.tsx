import { INTENSITIES, INTENSITY_COLOUR, RAIN_BANDS, UNOBSERVED_SHADE } from '@storm-alert/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRadar } from '../../state/radar/useRadar.ts';
import { corner, depth, face, gap, themedStyles } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';

const SHADES = [
  { word: 'rain', bands: RAIN_BANDS },
  ...INTENSITIES.map((level) => ({
    word: `level${level}` as const,
    bands: [{ colour: INTENSITY_COLOUR[level], opacity: 1 }],
  })),
  { word: 'unobserved', bands: [UNOBSERVED_SHADE] },
] as const;

/** The palette with a word for each shade, and whose data it is. A tap opens "About data". */
export const Legend = memo(function Legend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = useRadar()
    .credits.map(({ name }) => name)
    .join(', ');
  return (
    <Pressable
      role="link"
      onPress={() => router.push('/about')}
      hitSlop={gap.xs}
      style={styles.legend}
    >
      <View style={styles.shades}>
        {SHADES.map(({ word, bands }) => (
          <View key={word} style={styles.shade}>
            <View style={styles.swatch}>
              {bands.map(({ colour, opacity }) => (
                <View key={colour} style={[styles.band, { backgroundColor: colour, opacity }]} />
              ))}
            </View>
            <AppText
              tone="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.word}
            >
              {t(`legend.${word}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText tone="secondary" numberOfLines={1} allowFontScaling={false} style={styles.credits}>
        {names ? t('credits', { names }) : ' '}
      </AppText>
    </Pressable>
  );
});

const useStyles = themedStyles((colours) => ({
  legend: {
    marginHorizontal: gap.float,
    marginBottom: gap.sm,
    maxWidth: 420,
    paddingHorizontal: gap.sm,
    paddingTop: gap.sm,
    paddingBottom: gap.xs,
    borderRadius: corner.menu,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  shades: { flexDirection: 'row', gap: 2 },
  shade: { flexGrow: 1, flexShrink: 1, gap: 2 },
  swatch: { flexDirection: 'row', height: 5, borderRadius: corner.pill, overflow: 'hidden' },
  band: { flex: 1 },
  word: { fontFamily: face.semibold, fontSize: 11, lineHeight: 14, textAlign: 'center' },
  credits: { fontSize: 10, lineHeight: 13, textAlign: 'center' },
}));
