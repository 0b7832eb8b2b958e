import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

import { Column } from './column';

interface SplitLayoutProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two columns on a tablet, one on a phone. */
export function SplitLayout({ primary, secondary }: SplitLayoutProps) {
  const isTablet = useIsTablet();
  return (
    <Column gap="lg" style={isTablet && styles.sideBySide}>
      <Column gap="lg" grow={isTablet}>
        {primary}
      </Column>
      <Column gap="lg" grow={isTablet}>
        {secondary}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
});
