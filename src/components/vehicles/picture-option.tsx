import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

interface PictureOptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** The picture above the label. */
  children: ReactNode;
}

export function PictureOption({ label, isSelected, onPress, children }: PictureOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {children}
      <Text variant="captionMedium" tone={isSelected ? 'default' : 'muted'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    maxWidth: 180,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
  },
  selectedOption: { borderColor: colors.text, backgroundColor: colors.fill },
}));
