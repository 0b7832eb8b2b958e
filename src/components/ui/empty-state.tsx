import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Status } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { Column } from './column';
import { IconPlate } from './icon-plate';
import { Text } from './text';

interface EmptyStateProps {
  icon?: LucideIcon;
  /** A picture in place of the icon. */
  drawing?: ReactNode;
  title: string;
  description: string;
  status?: Status;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  drawing,
  title,
  description,
  status,
  children,
}: EmptyStateProps) {
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="lg" align="center">
        {drawing}
        {icon && <IconPlate icon={icon} status={status} size="large" />}
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text tone="muted" align="center">
            {description}
          </Text>
        </Column>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 340,
    paddingVertical: spacing.xxl,
  },
});
