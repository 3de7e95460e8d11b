import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { corner, gap, themedStyles, TOUCH_SIZE, typeScale, useColours } from '../theme/index.ts';
import { Copy } from './Copy.tsx';
import { Glyph, type GlyphName } from './Glyph.tsx';

interface Props extends PropsWithChildren<TextInputProps> {
  label: string;
  glyph?: GlyphName;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A line of text on an inset. Its children stand at its end. */
export function Field({ label, glyph, invalid, children, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { secondary, accentFill } = useColours();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      {glyph && <Glyph name={glyph} size={18} tone="secondary" />}
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={secondary}
        selectionColor={accentFill}
        style={styles.input}
      />
      {children}
    </View>
  );
}

export function FieldError({ children }: { children: string }): ReactElement {
  return (
    <Copy role="alert" kind="label" tone="danger">
      {children}
    </Copy>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    paddingLeft: gap.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: colours.faint,
    backgroundColor: colours.inset,
  },
  invalid: { borderColor: colours.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colours.heading,
    // The caret shows the focus; a browser's ring would cut through the box.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
