import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, depth, gap, TAB_BAR_HEIGHT, themedStyles } from '../theme/index.ts';
import { Glyph } from './Glyph.tsx';
import { Tap } from './Tap.tsx';

const GLYPHS = { index: 'map', places: 'location', settings: 'settings' } as const;

function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, gap.sm);
}

/** The room that a tab's page leaves at its foot to stay clear of the bar. */
export function useTabPillRoom(): number {
  return useBottomOffset() + TAB_BAR_HEIGHT;
}

/** The floating tab bar. iOS itself makes the glass opaque under Reduce Transparency. */
export function TabPill({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const position = { bottom: useBottomOffset() };
  const glass = isLiquidGlassAvailable();
  const Surface = glass ? GlassView : View;
  return (
    <Surface role="tablist" style={[styles.bar, position, !glass && styles.opaque]}>
      {state.routes.map((route, index) => {
        const selected = index === state.index;
        const glyph = GLYPHS[route.name as keyof typeof GLYPHS];
        return (
          <Tap
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={descriptors[route.key]?.options.title}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, selected && styles.capsule]}
          >
            <Glyph
              name={selected ? glyph : `${glyph}-outline`}
              size={24}
              tone={selected ? 'accentText' : 'secondary'}
            />
          </Tap>
        );
      })}
    </Surface>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    position: 'absolute',
    left: gap.gutter,
    right: gap.gutter,
    height: TAB_BAR_HEIGHT,
    padding: gap.xs,
    flexDirection: 'row',
    borderRadius: corner.pill,
  },
  opaque: {
    backgroundColor: colours.inset,
    boxShadow: `${depth.control}, 0 0 0 1px ${colours.divider}`,
  },
  tab: { flex: 1, borderRadius: corner.pill },
  capsule: { backgroundColor: colours.accentWash },
}));
