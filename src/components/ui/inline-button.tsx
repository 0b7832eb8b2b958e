import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface InlineButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** A text button without padding, so that its text aligns with the content below it. */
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
