import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

import { Column } from './column';

interface SplitLayoutProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** Keeps one column on a tablet too. */
  stacked?: boolean;
}

/** Two columns on a tablet, one on a phone. */
export function SplitLayout({ primary, secondary, stacked }: SplitLayoutProps) {
  const isSplit = useIsTablet() && !stacked;
  return (
    <Column gap="lg" style={isSplit && styles.sideBySide}>
      <Column gap="lg" grow={isSplit}>
        {primary}
      </Column>
      <Column gap="lg" grow={isSplit}>
        {secondary}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
});
