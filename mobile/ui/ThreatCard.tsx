import type { Intensity } from '@storm-alert/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, useColours } from '../theme/index.ts';
import { Copy } from './Copy.tsx';
import { LevelBadge } from './LevelBadge.tsx';

interface Props {
  level: Intensity;
  headline: string;
  detail: string | null;
  /** As a card of its own, and not inside another. */
  large?: boolean;
}

/** The navy card, which is kept for a storm that concerns the user. */
export function ThreatCard({ level, headline, detail, large }: Props): ReactElement {
  const { threatFrom, threatTo } = useColours();
  return (
    <LinearGradient colors={[threatFrom, threatTo]} style={[styles.card, large && styles.large]}>
      <LevelBadge level={level} size={large ? 44 : 32} />
      <View style={styles.words}>
        <Copy kind={large ? 'value' : 'row'} tone="onThreat">
          {headline}
        </Copy>
        {detail && (
          <Copy kind={large ? 'body' : 'caption'} tone="onThreatSecondary">
            {detail}
          </Copy>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: gap.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    borderRadius: corner.menu,
  },
  large: { padding: gap.gutter, borderRadius: corner.card },
  words: { flex: 1, gap: 2 },
});
