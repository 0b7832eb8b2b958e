import { type DimensionValue, View } from 'react-native';

import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

const MARKER_SIZE = 18;

interface RangeBarProps {
  /** The value at the right end; the left end is 0. */
  scaleMax: number;
  rangeStart: number;
  rangeEnd: number;
  markerValue?: number | null;
}

/** Draws a usual range on a scale, and a marker for the value that is compared with it. */
export function RangeBar({ scaleMax, rangeStart, rangeEnd, markerValue }: RangeBarProps) {
  const styles = useStyles();
  const toPercent = (value: number): DimensionValue => `${(100 * value) / scaleMax}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.range,
          { left: toPercent(rangeStart), width: toPercent(rangeEnd - rangeStart) },
        ]}
      />
      {typeof markerValue === 'number' && (
        <View style={[styles.marker, { left: toPercent(markerValue) }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.fillStrong,
  },
  range: {
    height: spacing.sm,
    minWidth: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.info.solid,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
