import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { Backdrop } from './backdrop';
import { VehicleDrawing } from './vehicle-drawing';

const LAYOUTS = {
  tile: {
    aspectRatio: 0.84,
    horizon: 0.7,
    drawing: { width: '128%', left: '-30%', bottom: '21%' },
  },
  wideTile: {
    aspectRatio: 1.35,
    horizon: 0.7,
    drawing: { width: '90%', left: '5%', bottom: '18%' },
  },
  wide: { aspectRatio: 1.83, horizon: 0.78, drawing: { width: '88%', left: '6%', bottom: '6%' } },
} as const;

export type PictureLayout = keyof typeof LAYOUTS;

interface VehiclePictureProps {
  vehicle: VehicleAppearance;
  layout: PictureLayout;
  /** Covers the drawing. */
  photo?: ReactNode;
  /** Shown on top, in a column that spans the picture. */
  children?: ReactNode;
}

export function VehiclePicture({ vehicle, layout, photo, children }: VehiclePictureProps) {
  const { drawingName, paint, backdrop } = getVehicleArtwork(vehicle);
  const { aspectRatio, horizon, drawing } = LAYOUTS[layout];
  return (
    <View style={[styles.picture, { aspectRatio }]}>
      <Backdrop color={backdrop} horizon={horizon} />
      <VehicleDrawing name={drawingName} paintColor={paint} style={[styles.drawing, drawing]} />
      {photo}
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', overflow: 'hidden', borderRadius: radius.base },
  drawing: { position: 'absolute' },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', padding: spacing.md },
});
