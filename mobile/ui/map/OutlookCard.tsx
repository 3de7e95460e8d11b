import type { StormCell } from '@storm-alert/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { choose } from '../../state/radar/mapChoices.ts';
import { corner, gap, themedStyles, useColours } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { Glyph, type GlyphName } from '../Glyph.tsx';
import { LevelBadge } from '../LevelBadge.tsx';
import { Tap } from '../Tap.tsx';
import { PANEL_TEXT_SCALE } from './metrics.ts';
import type { OutlookText } from './outlookText.ts';

interface Props extends OutlookText {
  /** The cell that the words are about; a tap opens it. */
  cell?: StormCell;
  /** A threat to a place is the one navy card. */
  threat?: boolean;
  glyph?: GlyphName;
  children?: ReactNode;
}

export function OutlookCard({
  headline,
  detail,
  cell,
  threat,
  glyph = 'help-circle-outline',
  children,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { threatFrom, threatTo, inset } = useColours();
  const words = (
    <>
      {cell ? (
        <LevelBadge level={cell.intensity} />
      ) : (
        <Glyph name={glyph} size={28} tone="secondary" />
      )}
      <View style={styles.words}>
        <Copy
          testID="outlook"
          kind="row"
          tone={threat ? 'onThreat' : 'heading'}
          maxFontSizeMultiplier={PANEL_TEXT_SCALE}
        >
          {headline}
        </Copy>
        {detail && (
          <Copy
            kind="caption"
            tone={threat ? 'onThreatSecondary' : 'secondary'}
            maxFontSizeMultiplier={PANEL_TEXT_SCALE}
          >
            {detail}
          </Copy>
        )}
      </View>
    </>
  );
  return (
    <LinearGradient colors={threat ? [threatFrom, threatTo] : [inset, inset]} style={styles.card}>
      {cell ? (
        <Tap
          accessibilityHint={t('panel.showCell')}
          onPress={() => choose({ cellId: cell.id })}
          style={styles.summary}
        >
          {words}
        </Tap>
      ) : (
        <View style={styles.summary}>{words}</View>
      )}
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    marginHorizontal: gap.md,
    borderRadius: corner.card - gap.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md - 2,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
  words: { flex: 1 },
}));
