import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { Backdrop } from './backdrop';

interface FigureCardProps {
  label: string;
  value: string;
  description: string;
  /** A drawing that fills its parent's width. */
  children: ReactNode;
}

export function FigureCard({ label, value, description, children }: FigureCardProps) {
  return (
    <Row align="flex-end" style={styles.card}>
      <Backdrop color={artworkColors.navyBackdrop} horizon={0.84} />
      <Column grow style={styles.text}>
        <KeyFigure label={label} value={value} size="large" tone="onArtwork" />
        <Text variant="caption" tone="onArtwork">
          {description}
        </Text>
      </Column>
      <View style={styles.drawing}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.base,
    overflow: 'hidden',
  },
  text: { paddingBottom: spacing.xxl },
  drawing: { width: '32%', maxWidth: 116 },
});
