import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { corner, themedStyles } from '../../theme/index.ts';

/** The window that a small map fills inside a page. */
export function MapFrame({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: corner.menu,
    overflow: 'hidden',
    backgroundColor: colours.inset,
  },
}));
