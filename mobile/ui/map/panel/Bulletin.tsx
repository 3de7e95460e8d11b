import type { Words } from '@storm-alert/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { corner, face, gap, PANEL_TEXT_SCALE, TOUCH_SIZE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { MoodFill, OutlookLine, tonesOf } from '../../outlook/parts.tsx';

const LINES_SHOWN = 2;
const BAR_HEIGHT = 30;
/** The headline is as large as fits on one line, by Figtree's mean letter in ems. */
const HEADLINE = { largest: 19, smallest: 14, letter: 0.51 };

/** For a button of the bar: it looks as low as the bar, and keeps a thumb's height. */
export const BAR_BUTTON = {
  flexDirection: 'row',
  gap: gap.xs + 2,
  paddingTop: gap.xs,
  paddingBottom: TOUCH_SIZE - BAR_HEIGHT,
} as const;

interface Props extends PropsWithChildren {
  words: Words;
  onPress: (() => void) | undefined;
}

/** The head of the panel: a bar of buttons, which are the children, over the words. */
export function Bulletin({ words, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const room = useWindowDimensions().width - 2 * gap.gutter;
  const fitting = Math.floor(room / (HEADLINE.letter * words.headline.length));
  const fontSize = Math.max(HEADLINE.smallest, Math.min(HEADLINE.largest, fitting));
  // The smallest headline may take a second line, and leaves no room for a margin.
  const style = [styles.words, fontSize > HEADLINE.smallest && styles.roomy];
  const text = (
    <>
      <AppText
        testID="outlook"
        tone={tonesOf(words).strong}
        maxFontSizeMultiplier={PANEL_TEXT_SCALE}
        style={{ fontFamily: face.bold, fontSize, lineHeight: fontSize + 3 }}
      >
        {words.headline}
      </AppText>
      {words.lines.slice(0, LINES_SHOWN).map((line, at) => (
        <OutlookLine
          key={at}
          testID="outlook-line"
          line={line}
          words={words}
          maxFontSizeMultiplier={PANEL_TEXT_SCALE}
          style={styles.line}
        />
      ))}
    </>
  );
  return (
    <MoodFill words={words} calm="card" style={styles.fill}>
      <View style={styles.bar}>{children}</View>
      {onPress ? (
        <TouchTarget
          accessibilityHint={words.cellId && t('panel.showCell')}
          onPress={onPress}
          style={style}
        >
          {text}
        </TouchTarget>
      ) : (
        <View style={style}>{text}</View>
      )}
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
  words: {
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    paddingHorizontal: gap.gutter,
    paddingBottom: gap.xs + 1,
  },
  roomy: { paddingBottom: gap.sm + 1 },
  line: { lineHeight: 16 },
});
