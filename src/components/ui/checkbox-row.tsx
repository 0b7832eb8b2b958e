import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { radius } from '@/theme/radius';
import { iconSizes, sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { Column } from './column';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckboxRow({ label, description, checked, onChange }: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon icon={Check} tone="onPrimary" size="small" />}
      </View>
      <Column grow>
        <Text>{label}</Text>
        {!!description && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.large,
    height: iconSizes.large,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: radius.small,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
