import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { corner, TOUCH_SIZE, useColours } from '../../theme/index.ts';
import type { IconName } from './Icon.tsx';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** On a disc, for a button that stands on the page and not in a card. */
  raised?: boolean;
}

/** Paper's icon button, at the size of a thumb. */
export function IconButton({ label, raised, ...button }: Props): ReactElement {
  const { accentText, secondary, card } = useColours();
  return (
    <PaperIconButton
      {...button}
      accessibilityLabel={label}
      size={raised ? 22 : 20}
      iconColor={raised ? accentText : secondary}
      containerColor={raised ? card : undefined}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, borderRadius: corner.pill },
});
