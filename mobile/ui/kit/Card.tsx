import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { corner, depth, gap, themedStyles } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';

interface Props extends PropsWithChildren {
  label?: string;
  role?: 'radiogroup';
}

/** A card of rows with a divider between each two, under an optional group label. */
export function Card({ label, role, children }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {label && (
        <AppText role="heading" kind="group" style={styles.label}>
          {label}
        </AppText>
      )}
      <View role={role} aria-label={role && label} style={styles.card}>
        {rows.map((row, at) => (
          <Fragment key={row.key}>
            {at > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

/** The padded inside of a card, for content that is not a row. */
export function CardBody({
  children,
  testID,
}: PropsWithChildren<{ testID?: string }>): ReactElement {
  return (
    <View testID={testID} style={useStyles().body}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  label: { paddingHorizontal: gap.sm, paddingBottom: gap.sm },
  card: { borderRadius: corner.card, backgroundColor: colours.card, boxShadow: depth.card },
  divider: { marginHorizontal: gap.gutter },
  body: { padding: gap.gutter, gap: gap.sm },
}));
