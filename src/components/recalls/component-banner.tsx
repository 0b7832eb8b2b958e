import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import type { RecallCategory } from '@/lib/api/generated';
import { COMPONENT_POSITIONS } from '@/lib/recalls/component-positions';
import { artworkColors, themes } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const MARKER_COLOR = themes.light.danger.solid;

interface ComponentBannerProps {
  categories: RecallCategory[];
  /** Shown above the drawing. Text needs the tone "onArtwork". */
  children?: ReactNode;
}

/** A car with a marker at the typical position of each component group. */
export function ComponentBanner({ categories, children }: ComponentBannerProps) {
  const markedCategories = [...new Set(categories)].filter((name) => name in COMPONENT_POSITIONS);
  return (
    <View style={styles.banner}>
      <Backdrop color={artworkColors.blueBackdrop} horizon={0.86} />
      <Column gap="xs" style={styles.content}>
        {children}
      </Column>
      <View aria-hidden style={styles.drawing}>
        <VehicleDrawing name="hatchback" paintColor={artworkColors.silverPaint} />
        <Svg viewBox="0 0 400 156" style={StyleSheet.absoluteFill}>
          {markedCategories.map((name) => (
            <G key={name} transform={`translate(${COMPONENT_POSITIONS[name]?.join(' ')})`}>
              <Circle r={24} fill={MARKER_COLOR} opacity={0.35} />
              <Circle r={11} fill={MARKER_COLOR} stroke={artworkColors.white} strokeWidth={3} />
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.xs, borderRadius: radius.base, overflow: 'hidden' },
  content: { padding: spacing.lg, paddingBottom: spacing.sm },
  drawing: { alignSelf: 'center', width: '72%', minWidth: 236, maxWidth: 320 },
});
