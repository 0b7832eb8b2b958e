import { View } from 'react-native';

import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import type { OptionValue, SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends OptionValue> extends SelectionProps<Value> {
  /** The accessible name. */
  label: string;
}

/** Switches between two or three modes with short labels. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" tone={isSelected ? 'default' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
  selectedSegment: { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.borderStrong}` },
}));
