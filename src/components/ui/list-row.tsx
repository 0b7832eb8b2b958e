import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Status } from '@/theme/colors';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';

import { Column } from './column';
import { Icon } from './icon';
import { IconPlate } from './icon-plate';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  iconStatus?: Status;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, icon, iconStatus, trailing, onPress }: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconPlate icon={icon} status={iconStatus} />}
      <Column grow>
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} tone="muted" size="small" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
});
