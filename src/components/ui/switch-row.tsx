import { StyleSheet, Switch } from 'react-native';

import { artworkColors } from '@/theme/colors';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row gap="md" style={styles.row}>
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
});
