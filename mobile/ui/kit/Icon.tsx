import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColours, type Colours } from '../../theme/index.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** An icon. It is decoration: the control around it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'heading' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
