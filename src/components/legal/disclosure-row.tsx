import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/theme/spacing';

interface DisclosureRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Shown below the row while it is expanded. */
  children: ReactNode;
}

export function DisclosureRow({ children, ...rowProps }: DisclosureRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          {...rowProps}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size="small" />}
        />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.details}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: spacing.lg } });
