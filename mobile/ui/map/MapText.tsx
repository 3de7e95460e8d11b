import type { ComponentProps, ReactElement } from 'react';

import { MAP_TEXT_SCALE } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';

export function MapText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAP_TEXT_SCALE} {...props} />;
}
