import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, gap, themedStyles } from '../theme/index.ts';
import { Copy } from './Copy.tsx';
import { Glyph, type GlyphName } from './Glyph.tsx';
import { Tap } from './Tap.tsx';

export interface NoticeProps {
  message: string;
  hint?: string;
  glyph?: GlyphName;
  action?: { label: string; onPress: () => void };
  /** For a limit worth knowing. The usual amber is for what stops alerts. */
  quiet?: boolean;
}

export function Notice({
  message,
  hint,
  glyph = 'warning-outline',
  action,
  quiet,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const tone = quiet ? 'heading' : 'onWarning';
  return (
    <View role={quiet ? 'status' : 'alert'} style={[styles.notice, quiet && styles.quiet]}>
      <Glyph name={glyph} size={20} tone={tone} />
      <View style={styles.words}>
        <Copy kind="label" tone={tone}>
          {message}
        </Copy>
        {hint && (
          <Copy kind="caption" tone={tone}>
            {hint}
          </Copy>
        )}
        {action && (
          <Tap onPress={action.onPress} style={styles.action}>
            <Copy kind="label" tone="accentText">
              {action.label}
            </Copy>
          </Tap>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: {
    padding: gap.md,
    flexDirection: 'row',
    gap: gap.sm,
    borderRadius: corner.menu,
    backgroundColor: colours.warning,
  },
  quiet: { backgroundColor: colours.accentWash },
  words: { flex: 1, gap: 2, paddingTop: 2 },
  action: {
    alignSelf: 'flex-start',
    marginTop: gap.sm,
    paddingHorizontal: gap.lg,
    borderRadius: corner.pill,
    backgroundColor: colours.card,
  },
}));
