import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  status?: Status;
  icon?: LucideIcon;
  /** A large badge is the pill that states a verdict. */
  size?: 'small' | 'large';
}

export function Badge({ label, status = 'neutral', icon, size = 'small' }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, styles[size], { backgroundColor: colors[status].fill }]}>
        {icon && <Icon icon={icon} tone={status} size="small" />}
        <Text variant={size === 'small' ? 'captionMedium' : 'bodyStrong'} tone={status}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its text inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  small: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  large: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
});
