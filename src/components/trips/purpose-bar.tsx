import { StyleSheet, View } from 'react-native';

import { sumDistances, TRIP_PURPOSES, type TripTotal } from '@/lib/trips/totals';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { usePurposeStyles } from './purpose-appearance';

interface PurposeBarProps {
  totals: TripTotal[];
  /** The distance that fills the width. */
  maxKm: number;
  height?: number;
}

export function PurposeBar({ totals, maxKm, height = spacing.sm }: PurposeBarProps) {
  const purposeStyles = usePurposeStyles();
  const percent = maxKm > 0 ? (100 * sumDistances(totals)) / maxKm : 0;
  return (
    <View aria-hidden style={[styles.bar, { width: `${percent}%`, height }]}>
      {TRIP_PURPOSES.map((purpose) => {
        const flexGrow = sumDistances(totals, purpose);
        return (
          flexGrow > 0 && (
            <View key={purpose} style={[styles.segment, purposeStyles[purpose], { flexGrow }]} />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { borderRadius: radius.badge },
});
