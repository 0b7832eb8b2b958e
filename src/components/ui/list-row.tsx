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
  /** A badge at the end of the title's line, or below a long title. */
  titleAccessory?: ReactNode;
  /** Shows all of a title that needs more than two lines. */
  fullTitle?: boolean;
  subtitle?: string | null;
  icon?: LucideIcon;
  iconStatus?: Status;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleAccessory,
  fullTitle,
  subtitle,
  icon,
  iconStatus,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      {icon && <IconPlate icon={icon} status={iconStatus} />}
      <Column grow>
        <Row gap="none" justify="space-between" wrap style={styles.titleRow}>
          <Text variant="bodyMedium" numberOfLines={fullTitle ? undefined : 2}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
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
  titleRow: { columnGap: spacing.sm },
});
