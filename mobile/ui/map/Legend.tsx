import { INTENSITIES, RAIN_RAMP, UNOBSERVED_SHADE, type Shade } from '@storm-alert/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { useRadar } from '../../state/radar/useRadar.ts';
import {
  corner,
  depth,
  face,
  gap,
  MAP_TEXT_SCALE,
  themedStyles,
  useScheme,
} from '../../theme/index.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon } from '../kit/Icon.tsx';
import { TouchTarget } from '../kit/TouchTarget.tsx';
import { LegendMark, MARKS } from './LegendMark.tsx';

const RAIN = RAIN_RAMP.filter((_, step) => step % 3 === 2);
/** Of the window's height. With large text the open legend scrolls, and stays clear of the header. */
const MOST_SHARE = 0.33;

function useScale(): {
  word: 'rain' | `level${(typeof INTENSITIES)[number]}` | 'unobserved';
  shades: Shade[];
}[] {
  const { levels } = MAP_COLOURS[useScheme()].marks;
  return [
    { word: 'rain', shades: RAIN },
    ...INTENSITIES.map((level) => ({
      word: `level${level}` as const,
      shades: [{ colour: levels[level], opacity: 1 }],
    })),
    { word: 'unobserved', shades: [UNOBSERVED_SHADE] },
  ];
}

function Swatch({ shades }: { shades: Shade[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.swatch}>
      {shades.map(({ colour, opacity }) => (
        <View key={colour} style={[styles.shade, { backgroundColor: colour, opacity }]} />
      ))}
    </View>
  );
}

function Explanation(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = useRadar()
    .credits.map(({ name }) => name)
    .join(', ');
  return (
    <ScrollView
      style={{ maxHeight: MOST_SHARE * useWindowDimensions().height }}
      contentContainerStyle={styles.body}
    >
      <View style={styles.scale}>
        {useScale().map(({ word, shades }) => (
          <View key={word} style={styles.step}>
            <Swatch shades={shades} />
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
      <View style={styles.marks}>
        {MARKS.map((mark) => (
          <View key={mark} style={styles.mark}>
            <LegendMark mark={mark} />
            <AppText maxFontSizeMultiplier={MAP_TEXT_SCALE} style={styles.meaning}>
              {t(`legend.marks.${mark}`)}
            </AppText>
          </View>
        ))}
      </View>
      {names !== '' && (
        <TouchTarget role="link" onPress={() => router.push('/about')} style={styles.credits}>
          <AppText tone="accentText" maxFontSizeMultiplier={MAP_TEXT_SCALE} style={styles.meaning}>
            {t('credits', { names })}
          </AppText>
          <Icon name="chevron-forward" size={14} tone="accentText" />
        </TouchTarget>
      )}
    </ScrollView>
  );
}

/** Folded, a pill with the radar's colours. Open, a word for each colour and mark, and whose data it is. */
export const Legend = memo(function Legend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useMapChoices(({ legendOpen }) => legendOpen);
  const colours = useScale().slice(0, -1);
  return (
    <View testID="legend" style={[styles.legend, open ? styles.card : styles.folded]}>
      <TouchTarget
        aria-label={t('legend.title')}
        aria-expanded={open}
        onPress={() => choose({ legendOpen: !open })}
      >
        <View style={[styles.title, open ? styles.wide : styles.pill]}>
          {!open && (
            <View style={styles.sample}>
              <Swatch shades={colours.map(({ shades }) => shades.at(-1)!)} />
            </View>
          )}
          <AppText
            kind={open ? 'label' : 'caption'}
            tone="heading"
            maxFontSizeMultiplier={MAP_TEXT_SCALE}
            style={styles.name}
          >
            {t('legend.title')}
          </AppText>
          {open && <Icon name="chevron-down" size={18} tone="secondary" />}
        </View>
      </TouchTarget>
      {open && <Explanation />}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  legend: { marginHorizontal: gap.float, maxWidth: 420 },
  folded: { alignSelf: 'flex-start' },
  card: {
    marginBottom: gap.sm,
    borderRadius: corner.menu,
    backgroundColor: colours.card,
    boxShadow: depth.control,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingHorizontal: gap.md },
  pill: {
    minHeight: 28,
    borderRadius: corner.pill,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  wide: { alignSelf: 'stretch', justifyContent: 'space-between' },
  name: { fontFamily: face.semibold },
  sample: { width: 50 },
  body: { paddingHorizontal: gap.md },
  scale: { flexDirection: 'row', gap: 2 },
  step: { flexGrow: 1, flexShrink: 1, gap: 3 },
  swatch: { flexDirection: 'row', height: 7, borderRadius: corner.pill, overflow: 'hidden' },
  shade: { flex: 1 },
  word: { fontFamily: face.semibold, fontSize: 11, lineHeight: 14, textAlign: 'center' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: 6 },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    width: '50%',
    minHeight: 30,
    paddingRight: gap.xs,
  },
  meaning: { flexShrink: 1, fontSize: 11.5, lineHeight: 13.5 },
  credits: { flexDirection: 'row', justifyContent: 'flex-start', gap: gap.xs, marginTop: -6 },
}));
