import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

interface ViewOptionProps {
  label: string;
  figure: string;
  isSelected: boolean;
  onPress(): void;
}

export function ViewOption({ label, figure, isSelected, onPress }: ViewOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="figure">{figure}</Text>
      <Text variant="captionMedium" tone={isSelected ? 'default' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
  },
  selectedOption: { borderColor: colors.text, backgroundColor: colors.fill },
}));
