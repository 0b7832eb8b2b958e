import type { LucideIcon } from 'lucide-react-native';

import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Short visible text beside the icon. */
  text?: string;
  variant?: 'raised' | 'primary' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  text,
  variant = 'raised',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  const tone = variant === 'primary' ? 'onPrimary' : 'default';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        text !== undefined && styles.pill,
      ]}
    >
      <Icon icon={icon} tone={tone} />
      {text !== undefined && (
        <Text variant="bodyStrong" tone={tone}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.full,
  },
  pill: { paddingHorizontal: spacing.md },
  raised: {
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.raised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  primary: { backgroundColor: colors.primary },
}));
