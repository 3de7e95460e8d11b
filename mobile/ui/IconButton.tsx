import type { ReactElement } from 'react';

import { corner, themedStyles } from '../theme/index.ts';
import { Glyph, type GlyphName } from './Glyph.tsx';
import { Tap } from './Tap.tsx';

interface Props {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  /** On a disc, for a button that stands on the page and not in a card. */
  raised?: boolean;
}

export function IconButton({ glyph, label, onPress, raised }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={raised && styles.disc}>
      <Glyph name={glyph} size={raised ? 22 : 20} tone={raised ? 'accentText' : 'secondary'} />
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: { borderRadius: corner.pill, backgroundColor: colours.card },
}));
