import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typeScale, useColours, type Colours } from '../../theme/index.ts';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: keyof Colours;
}

const USUAL_TONE: Record<keyof typeof typeScale, keyof Colours> = {
  title: 'heading',
  headline: 'heading',
  value: 'heading',
  body: 'body',
  row: 'heading',
  label: 'heading',
  caption: 'secondary',
  group: 'secondary',
};

export function AppText({ kind = 'body', tone, style, ...rest }: Props): ReactElement {
  const color = useColours()[tone ?? USUAL_TONE[kind]];
  // Without a least width, a browser lets one long word push its neighbours off the screen.
  return <Text {...rest} style={[typeScale[kind], { color, minWidth: 0 }, style]} />;
}
