import type { Words } from '@storm-alert/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { corner, face, gap, PANEL_TEXT_SCALE, TOUCH_SIZE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { MoodFill, OutlookLines, tonesOf } from '../../outlook/parts.tsx';
import { BAR_HEIGHT } from './BarButton.tsx';

/** The headline is as large as fits on one line, by Figtree's mean letter in ems. */
const HEADLINE = { largest: 19, smallest: 14, letter: 0.51 };

interface Props extends PropsWithChildren {
  words: Words;
  onPress: () => void;
}

/** The head of the panel: a bar of buttons, which are the children, over the words. */
export function Bulletin({ words, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const room = useWindowDimensions().width - 2 * gap.gutter;
  const fitting = Math.floor(room / (HEADLINE.letter * words.headline.length));
  const fontSize = Math.max(HEADLINE.smallest, Math.min(HEADLINE.largest, fitting));
  return (
    <MoodFill words={words} calm="card" style={styles.fill}>
      <View style={styles.bar}>{children}</View>
      <TouchTarget
        accessibilityHint={words.cellId && t('panel.showCell')}
        onPress={onPress}
        style={styles.words}
      >
        <AppText
          testID="outlook"
          tone={tonesOf(words).strong}
          maxFontSizeMultiplier={PANEL_TEXT_SCALE}
          style={{ fontFamily: face.bold, fontSize, lineHeight: fontSize + 3, width: '100%' }}
        >
          {words.headline}
        </AppText>
        <OutlookLines
          words={{ ...words, eta: undefined }}
          style={styles.line}
          maxFontSizeMultiplier={PANEL_TEXT_SCALE}
        />
      </TouchTarget>
    </MoodFill>
  );
}

const styles = StyleSheet.create({
  fill: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    marginBottom: BAR_HEIGHT - TOUCH_SIZE,
    paddingLeft: gap.gutter,
    paddingRight: gap.xs,
    pointerEvents: 'box-none',
  },
  // A row that wraps, so that the radar's time shares the last line where there is room.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingBottom: gap.xs + 1,
  },
  line: { lineHeight: 16 },
});
