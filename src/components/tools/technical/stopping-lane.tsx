import { View } from 'react-native';

import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { useSeriesColors } from '../charts/use-series-colors';

const CAR_WIDTH = 84;

interface StoppingLaneProps {
  label: string;
  reactionMeters: number;
  brakingMeters: number;
  /** The distance that the full width stands for. */
  laneMeters: number;
}

export function StoppingLane({
  label,
  reactionMeters,
  brakingMeters,
  laneMeters,
}: StoppingLaneProps) {
  const styles = useStyles();
  const [reactionColor, brakingColor] = useSeriesColors();
  return (
    <Column aria-hidden gap="xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Row gap="none" style={styles.lane}>
        <View style={[styles.track, { flex: reactionMeters, backgroundColor: reactionColor }]} />
        <View style={[styles.track, { flex: brakingMeters, backgroundColor: brakingColor }]} />
        <VehicleDrawing
          name="hatchback"
          paintColor={artworkColors.blueBackdrop}
          style={styles.car}
        />
        <View style={{ flex: Math.max(0, laneMeters - reactionMeters - brakingMeters) }} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lane: { padding: spacing.sm, borderRadius: radius.base, backgroundColor: colors.fill },
  track: { height: spacing.md, marginRight: spacing.xs / 2, borderRadius: radius.badge },
  car: { width: CAR_WIDTH },
}));
