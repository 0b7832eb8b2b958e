import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch } from 'react-native';

import { artworkColors } from '@/theme/colors';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { Column } from './column';
import { IconPlate } from './icon-plate';
import { Row } from './row';
import { Text } from './text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row gap="md" style={[styles.row, icon && styles.rowWithIcon]}>
      {icon && <IconPlate icon={icon} />}
      <Column grow>
        <Text variant="bodyMedium">{label}</Text>
        {description !== undefined && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      <Column>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          thumbColor={artworkColors.white}
          trackColor={{ false: colors.borderStrong, true: colors.success.solid }}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.sm },
  rowWithIcon: { paddingVertical: spacing.md },
});
