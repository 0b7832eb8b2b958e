import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import type { VehicleArtwork } from '@/lib/vehicles/appearance';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { Backdrop } from './backdrop';
import { VehicleDrawing } from './vehicle-drawing';

interface ArtworkCardProps {
  artwork: VehicleArtwork;
  /** Shown above the vehicle drawing. Text needs the tone "onArtwork". */
  children: ReactNode;
}

export function ArtworkCard({ artwork, children }: ArtworkCardProps) {
  const { drawingName, paint, backdrop } = artwork;
  return (
    <View style={styles.card}>
      <Backdrop color={backdrop} horizon={0.88} />
      <Column gap="xs" style={styles.content}>
        {children}
      </Column>
      <VehicleDrawing name={drawingName} paintColor={paint} style={styles.vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, borderRadius: radius.base, overflow: 'hidden' },
  content: { padding: spacing.lg, paddingBottom: spacing.md },
  vehicle: { alignSelf: 'flex-end', width: '72%', minWidth: 260, marginRight: spacing.xs },
});
