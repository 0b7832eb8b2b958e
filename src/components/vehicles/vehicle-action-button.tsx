import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useColors } from '@/theme/use-theme';

interface VehicleActionButtonProps {
  icon: LucideIcon;
  /** Breaks at its first space. */
  label: string;
  primary?: boolean;
  loading?: boolean;
  onPress(): void;
}

export function VehicleActionButton({
  icon,
  label,
  primary,
  loading,
  onPress,
}: VehicleActionButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = primary ? 'onPrimary' : 'default';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={loading}
      onPress={() => onPress()}
      style={[styles.button, primary && styles.primary]}
    >
      {loading ? <ActivityIndicator color={colors.text} /> : <Icon icon={icon} tone={tone} />}
      <Text variant="caption" tone={tone} align="center" maxFontSizeMultiplier={1.3}>
        {label.replace(' ', '\n')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
