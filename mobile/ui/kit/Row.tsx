import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { TouchTarget } from './TouchTarget.tsx';

interface Props extends PropsWithChildren {
  icon?: IconName | ReactElement;
  label: string;
  hint?: string;
}

function RowContent({ icon, label, hint, children }: Props): ReactElement {
  return (
    <>
      {typeof icon === 'string' ? <Icon name={icon} size={20} tone="secondary" /> : icon}
      <View style={styles.words}>
        <AppText kind="row">{label}</AppText>
        {hint && <AppText kind="caption">{hint}</AppText>}
      </View>
      {children}
    </>
  );
}

/** Icon, label, hint, and then a control. */
export function Row(props: Props): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

type TouchProps = Pick<
  ComponentProps<typeof TouchTarget>,
  'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-live'
>;

/** A row that is one button. It ends in a chevron unless given something else. */
export function ButtonRow({
  icon,
  label,
  hint,
  children,
  ...touch
}: Props & TouchProps): ReactElement {
  return (
    <TouchTarget {...touch} style={styles.row}>
      <RowContent {...{ icon, label, hint }}>
        {children ?? <Icon name="chevron-forward" size={18} tone="secondary" />}
      </RowContent>
    </TouchTarget>
  );
}

/** A row that leaves the app for a web page. */
export function LinkRow(props: Props & Pick<TouchProps, 'onPress'>): ReactElement {
  return (
    <ButtonRow {...props} role="link">
      <Icon name="open-outline" size={18} tone="secondary" />
    </ButtonRow>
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
});
