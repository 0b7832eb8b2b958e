import { View } from 'react-native';

import { VehiclePicture } from '@/components/artwork/vehicle-picture';
import type { VehicleAppearance } from '@/lib/vehicles/appearance';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

/** The vehicle's picture in the frame of a printed photo. */
export function PhotoDrawing({ vehicle }: { vehicle: VehicleAppearance }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <VehiclePicture vehicle={vehicle} layout="wideTile" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 176,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.base + spacing.xs,
    backgroundColor: artworkColors.white,
    boxShadow: `0 3px 12px 2px ${colors.shadow}`,
    transform: [{ rotate: '-4deg' }],
  },
}));
