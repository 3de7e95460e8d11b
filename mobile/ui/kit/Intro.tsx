import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { corner, gap, themedStyles } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

interface Props extends PropsWithChildren {
  icon: IconName;
  title?: string;
  body: string;
}

/** An icon and a few centred words: an onboarding step, or a page with nothing to list. */
export function Intro({ icon, title, body, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} tone="accentText" />
      </View>
      {title && (
        <AppText role="heading" kind="headline" style={styles.centred}>
          {title}
        </AppText>
      )}
      <AppText style={styles.centred}>{body}</AppText>
      {children}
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
