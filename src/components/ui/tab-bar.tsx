import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '@/theme/radius';
import { iconSizes, sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useColors } from '@/theme/use-theme';

import { Glass } from './glass';
import { Text } from './text';
import { Touchable } from './touchable';

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height that the floating tab bar covers at the bottom of the screen. */
export function useTabBarInset(): number {
  return useTabBarOffset() + sizes.tabBar;
}

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const bottom = useTabBarOffset();
  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        <Glass />
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]!.options;
          const focused = index === state.index;
          const color = focused ? colors.text : colors.textMuted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, focused && styles.selectedTab]}
            >
              {tabBarIcon?.({ focused, color, size: iconSizes.medium })}
              <Text
                variant="tabLabel"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={{ color }}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    height: sizes.tabBar,
    padding: 6,
    borderRadius: radius.full,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.full,
  },
  selectedTab: { backgroundColor: colors.separator },
}));
