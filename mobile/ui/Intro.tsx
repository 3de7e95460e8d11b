import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, gap, themedStyles } from '../theme/index.ts';
import { Copy } from './Copy.tsx';
import { Glyph, type GlyphName } from './Glyph.tsx';

interface Props {
  glyph: GlyphName;
  title?: string;
  body: string;
}

/** An icon and a few centred words: an onboarding step, or a page with nothing to list. */
export function Intro({ glyph, title, body }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.disc}>
        <Glyph name={glyph} size={34} tone="accentText" />
      </View>
      {title && (
        <Copy role="heading" kind="headline" style={styles.centred}>
          {title}
        </Copy>
      )}
      <Copy style={styles.centred}>{body}</Copy>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.md,
    paddingHorizontal: gap.sm,
  },
  disc: { padding: gap.gutter, borderRadius: corner.pill, backgroundColor: colours.accentWash },
  centred: { textAlign: 'center' },
}));
