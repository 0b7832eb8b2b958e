import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const VEHICLES = [
  { name: 'van', paintColor: artworkColors.white, right: '48%' },
  { name: 'estate', paintColor: artworkColors.blueBackdrop, right: '23%' },
  { name: 'hatchback', paintColor: artworkColors.silverPaint, right: '-1%' },
] as const;

/** Light text above a row of vehicles. */
export function VehicleGroupBanner({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.banner}>
      <Backdrop color={artworkColors.blueBackdrop} horizon={0.86} />
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="title" tone="onArtwork">
          {title}
        </Text>
        {children}
      </Column>
      <View style={styles.vehicles}>
        {VEHICLES.map(({ name, paintColor, right }) => (
          <VehicleDrawing
            key={name}
            name={name}
            paintColor={paintColor}
            style={[styles.vehicle, { right }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radius.base },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  vehicles: { width: '100%', aspectRatio: 3.6 },
  vehicle: { position: 'absolute', bottom: '6%', width: '50%' },
});
