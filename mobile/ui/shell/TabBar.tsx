import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, depth, gap, TAB_BAR_HEIGHT, themedStyles } from '../../theme/index.ts';
import { Icon } from '../kit/Icon.tsx';
import { useTabBarOffset } from '../kit/tabBarRoom.ts';
import { TouchTarget } from '../kit/TouchTarget.tsx';

const ICONS = { index: 'map', places: 'location', settings: 'settings' } as const;

/** The floating tab bar. iOS itself makes the glass opaque under Reduce Transparency. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const position = { bottom: useTabBarOffset() };
  const glass = isLiquidGlassAvailable();
  const Surface = glass ? GlassView : View;
  return (
    <Surface role="tablist" style={[styles.bar, position, !glass && styles.opaque]}>
      {state.routes.map((route, index) => {
        const selected = index === state.index;
        const icon = ICONS[route.name as keyof typeof ICONS];
        return (
          <TouchTarget
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={descriptors[route.key]?.options.title}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, selected && styles.capsule]}
          >
            <Icon
              name={selected ? icon : `${icon}-outline`}
              size={24}
              tone={selected ? 'accentText' : 'secondary'}
            />
          </TouchTarget>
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
