import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';

interface InlineButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** A quiet control without padding, so that its text aligns with the content below it. */
export function InlineButton({ label, icon, onPress }: InlineButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Icon icon={icon} tone="muted" size="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
