import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import type { OptionValue, SelectionProps } from './option';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipGroupProps<Value extends OptionValue> extends SelectionProps<Value> {
  /** The accessible name. */
  label: string;
}

/** Selects one of a few options that are all visible. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onPrimary' : 'default';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            {option.icon && <Icon icon={option.icon} tone={tone} size="small" />}
            <Text variant="label" tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
