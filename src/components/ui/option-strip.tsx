import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useIsTablet } from '@/theme/use-theme';

import { ChipGroup } from './chip-group';
import { Icon } from './icon';
import type { OptionValue, SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_TILE_WIDTH = 72;

interface OptionStripProps<Value extends OptionValue> extends SelectionProps<Value> {
  /** The accessible name. */
  label: string;
}

/** Selects one of many options with icons, in one row that scrolls. A tablet has room for chips. */
export function OptionStrip<Value extends OptionValue>(props: OptionStripProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tileOffsets, setTileOffsets] = useState(new Map<OptionValue, number>());
  const scrollOffset = Math.max(0, (tileOffsets.get(value) ?? 0) - 2.5 * MIN_TILE_WIDTH);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  if (useIsTablet()) return <ChipGroup {...props} />;
  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onPrimary' : 'default';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onLayout={({ nativeEvent: { layout } }) =>
              setTileOffsets((offsets) => new Map(offsets).set(option.value, layout.x))
            }
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            {option.icon && <Icon icon={option.icon} tone={tone} size="large" />}
            <Text variant="captionMedium" tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Extends into the screen's gutter.
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TILE_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
  selectedTile: { backgroundColor: colors.primary },
}));
