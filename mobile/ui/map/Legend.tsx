import {
  INTENSITIES,
  RAIN_RAMP,
  UNOBSERVED_SHADE,
  ZONE_PERCENTS,
  type Intensity,
  type Shade,
} from '@storm-alert/domain';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { choose } from '../../state/radar/mapChoices.ts';
import { useRadar } from '../../state/radar/useRadar.ts';
import { corner, depth, face, gap, themedStyles, useScheme } from '../../theme/index.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';
import { Icon } from '../kit/Icon.tsx';
import { TouchTarget } from '../kit/TouchTarget.tsx';
import { LegendMark, MARKS } from './LegendMark.tsx';
import { MapText } from './MapText.tsx';

const RAIN = RAIN_RAMP.filter((_, step) => step % 3 === 2);

type ScaleWord = 'rain' | `level${Intensity}` | 'unobserved';

function useScale(): { word: ScaleWord; shades: Shade[] }[] {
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

/** Nested as on the map, so that the tints add up alike. */
function ChanceScale({ percents }: { percents: readonly number[] }): ReactElement {
  const styles = useStyles();
  const { chance, chanceTint } = MAP_COLOURS[useScheme()].marks;
  const [percent, ...higher] = percents;
  return (
    <View style={[styles.zone, { borderColor: chance, backgroundColor: chanceTint }]}>
      <MapText tone="heading" style={styles.percent}>
        {percent}%
      </MapText>
      {higher.length > 0 && <ChanceScale percents={higher} />}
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
    <ScrollView contentContainerStyle={styles.body}>
      <View style={styles.scale}>
        {useScale().map(({ word, shades }) => (
          <View key={word} style={styles.step}>
            <Swatch shades={shades} />
            <MapText tone="heading" style={styles.word}>
              {t(`legend.${word}`)}
            </MapText>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <ChanceScale percents={ZONE_PERCENTS} />
        <MapText style={styles.meaning}>{t('legend.chance')}</MapText>
      </View>
      <View style={styles.marks}>
        {MARKS.map((mark) => (
          <View key={mark} style={[styles.row, styles.mark]}>
            <LegendMark mark={mark} />
            <MapText style={styles.meaning}>{t(`legend.marks.${mark}`)}</MapText>
          </View>
        ))}
      </View>
      {names !== '' && (
        <TouchTarget role="link" onPress={() => router.push('/about')} style={styles.credits}>
          <MapText tone="accentText" style={styles.meaning}>
            {t('credits', { names })}
          </MapText>
          <Icon name="chevron-forward" size={14} tone="accentText" />
        </TouchTarget>
      )}
    </ScrollView>
  );
}

/** A pill with the radar's colours, which opens the legend. */
export function LegendButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useScale().slice(0, -1);
  return (
    <TouchTarget testID="legend" aria-expanded={false} onPress={() => choose({ legendOpen: true })}>
      <View style={[styles.row, styles.pill]}>
        <View style={styles.sample}>
          <Swatch shades={colours.map(({ shades }) => shades.at(-1)!)} />
        </View>
        <MapText kind="caption" tone="heading" style={styles.name}>
          {t('legend.title')}
        </MapText>
      </View>
    </TouchTarget>
  );
}

/** A word for each colour and mark, and whose data it is. It scrolls beyond `maxHeight`. */
export function Legend({ maxHeight }: { maxHeight: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="legend" style={[styles.sheet, { maxHeight }]}>
      <TouchTarget
        aria-label={t('legend.title')}
        aria-expanded
        onPress={() => choose({ legendOpen: false })}
        style={[styles.row, styles.title]}
      >
        <MapText kind="row">{t('legend.title')}</MapText>
        <Icon name="close" size={20} tone="secondary" />
      </TouchTarget>
      <Explanation />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  sheet: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    boxShadow: depth.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  title: { justifyContent: 'space-between', paddingHorizontal: gap.gutter },
  pill: {
    minHeight: 28,
    paddingHorizontal: gap.md,
    borderRadius: corner.pill,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  name: { fontFamily: face.semibold },
  sample: { width: 50 },
  body: { gap: gap.sm, paddingHorizontal: gap.gutter, paddingBottom: gap.xs },
  scale: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs },
  step: { flexGrow: 1, gap: 3 },
  swatch: { flexDirection: 'row', height: 7, borderRadius: corner.pill, overflow: 'hidden' },
  shade: { flex: 1 },
  word: { fontFamily: face.semibold, fontSize: 11, lineHeight: 14, textAlign: 'center' },
  zone: { flexDirection: 'row', margin: -1, borderWidth: 1, borderRadius: corner.pill },
  percent: { fontFamily: face.semibold, fontSize: 11, lineHeight: 20, paddingHorizontal: gap.sm },
  marks: { flexDirection: 'row', flexWrap: 'wrap', rowGap: gap.xs },
  mark: { width: '50%', minHeight: 27, paddingRight: gap.xs },
  meaning: { flexShrink: 1, fontSize: 11.5, lineHeight: 13.5 },
  credits: { flexDirection: 'row', justifyContent: 'flex-start', gap: gap.xs, marginTop: -gap.sm },
}));
