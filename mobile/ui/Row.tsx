import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../theme/index.ts';
import { Copy } from './Copy.tsx';
import { Glyph, type GlyphName } from './Glyph.tsx';
import { Tap } from './Tap.tsx';

interface Props extends PropsWithChildren {
  icon?: GlyphName | ReactElement;
  label: string;
  hint?: string;
  value?: string;
}

function RowContent({ icon, label, hint, value, children }: Props): ReactElement {
  return (
    <>
      {typeof icon === 'string' ? <Glyph name={icon} size={20} tone="secondary" /> : icon}
      <View style={styles.words}>
        <Copy kind="row">{label}</Copy>
        {hint && <Copy kind="caption">{hint}</Copy>}
      </View>
      {value && (
        <Copy kind="label" tone="secondary" style={styles.value}>
          {value}
        </Copy>
      )}
      {children}
    </>
  );
}

/** Icon, label, hint, and then a value or a control. */
export function Row(props: Props): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

type TapProps = Pick<ComponentProps<typeof Tap>, 'onPress' | 'role' | 'aria-checked'>;

/** A row that is one button. It ends in a chevron unless given something else. */
export function TapRow({
  icon,
  label,
  hint,
  value,
  children,
  ...tap
}: Props & TapProps): ReactElement {
  return (
    <Tap {...tap} style={styles.row}>
      <RowContent {...{ icon, label, hint, value }}>
        {children ?? <Glyph name="chevron-forward" size={18} tone="secondary" />}
      </RowContent>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: gap.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
  },
  words: { flex: 1, paddingVertical: gap.md, gap: 2 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
