import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, depth, gap, themedStyles } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { Glyph, type GlyphName } from '../Glyph.tsx';
import { MAP_TEXT_SCALE } from './metrics.ts';

interface Props {
  text: string;
  spoken?: string;
  glyph?: GlyphName;
  warning?: boolean;
  testID?: string;
}

/** A line of status floating on the map. */
export function Capsule({ text, spoken, glyph, warning, testID }: Props): ReactElement {
  const styles = useStyles();
  const tone = warning ? 'onWarning' : 'heading';
  return (
    <View
      testID={testID}
      accessible
      role="status"
      aria-label={spoken}
      style={[styles.capsule, warning && styles.warning]}
    >
      {glyph && <Glyph name={glyph} size={16} tone={tone} />}
      <Copy kind="label" tone={tone} maxFontSizeMultiplier={MAP_TEXT_SCALE} style={styles.text}>
        {text}
      </Copy>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm - 1,
    borderRadius: corner.card - gap.sm,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  warning: { backgroundColor: colours.warning },
  text: { flexShrink: 1 },
}));
