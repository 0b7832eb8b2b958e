import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useToneColor } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  plain: 'default',
  destructive: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof TONES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  compact?: boolean;
  /** Takes the remaining width of a Row. */
  grow?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  compact,
  grow,
  disabled,
  loading,
}: ButtonProps) {
  const styles = useStyles();
  const tone = TONES[variant];
  const spinnerColor = useToneColor(tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        compact && styles.compact,
        grow && styles.grow,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !loading && <Icon icon={icon} tone={tone} size={compact ? 'small' : 'medium'} />}
      <Text variant={compact ? 'label' : 'bodyStrong'} tone={tone} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.base,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raised },
  destructive: { backgroundColor: colors.danger.fill },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  grow: { flex: 1, paddingHorizontal: spacing.sm },
}));
