import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap, TAB_BAR_HEIGHT } from '../../theme/index.ts';

/** From the foot of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, gap.sm);
}

/** The room that a tab's page leaves at its foot to stay clear of the bar. */
export function useTabBarRoom(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT;
}
