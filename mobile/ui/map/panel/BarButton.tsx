import type { Words } from '@storm-alert/domain';
import type { ComponentProps, ReactElement } from 'react';

import { gap, MAP_TEXT_SCALE, TOUCH_SIZE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon, type IconName } from '../../kit/Icon.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';

/** The row of buttons over the panel's words. */
export const BAR_HEIGHT = 30;

/** A button of that row looks as low as the row, and keeps a thumb's height. */
export const BAR_BUTTON = {
  flexDirection: 'row',
  gap: gap.xs + 2,
  paddingTop: gap.xs,
  paddingBottom: TOUCH_SIZE - BAR_HEIGHT,
} as const;
const WITH_TEXT = { gap: gap.xs, paddingRight: gap.md };

interface Props extends ComponentProps<typeof TouchTarget> {
  words: Words;
  icon: IconName;
  text?: string;
}

export function BarButton({ words, icon, text, ...button }: Props): ReactElement {
  const tone = words.mood === 'threat' ? 'onThreat' : 'accentText';
  return (
    <TouchTarget {...button} style={[BAR_BUTTON, !!text && WITH_TEXT]}>
      <Icon name={icon} size={20} tone={tone} />
      {text && (
        <AppText kind="label" tone={tone} maxFontSizeMultiplier={MAP_TEXT_SCALE}>
          {text}
        </AppText>
      )}
    </TouchTarget>
  );
}
