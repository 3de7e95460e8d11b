import type { Words } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { MoodFill, MoodMark, OutlookLines, tonesOf } from './parts.tsx';

/** An outlook in full: in a row of a list or, when large, as a card of its own. */
export function OutlookCard({ words, large }: { words: Words; large?: boolean }): ReactElement {
  return (
    <MoodFill
      words={words}
      calm={large ? 'card' : 'inset'}
      style={large ? styles.large : styles.row}
    >
      <View accessible testID="outlook-card" style={large ? styles.airy : styles.words}>
        <View style={styles.head}>
          <MoodMark words={words} size={large ? 36 : 24} />
          <AppText
            kind={large ? 'value' : 'row'}
            tone={tonesOf(words).strong}
            style={styles.headline}
          >
            {words.headline}
          </AppText>
        </View>
        <OutlookLines words={words} large={large} />
      </View>
    </MoodFill>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: corner.menu, paddingHorizontal: gap.md, paddingVertical: gap.sm + 2 },
  large: { borderRadius: corner.card, padding: gap.gutter },
  words: { gap: 3 },
  airy: { gap: gap.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  headline: { flex: 1 },
});
