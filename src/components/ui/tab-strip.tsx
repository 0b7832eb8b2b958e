import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import type { SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_WIDTH_FOR_FULL_SIZE_LABELS = 360;

/** Switches between the views of one screen. It scrolls sideways when the labels do not fit. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const textVariant = width < MIN_WIDTH_FOR_FULL_SIZE_LABELS ? 'captionMedium' : 'label';
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTab({ nativeEvent }: LayoutChangeEvent) {
    const x = Math.max(0, nativeEvent.layout.x - 2 * sizes.touchTarget);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={isSelected ? scrollToTab : undefined}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant={textVariant} tone={isSelected ? 'default' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.text },
}));
