import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

const CORNERS_PATH =
  'M2 26V12Q2 2 12 2H26M214 2H228Q238 2 238 12V26M238 114V128Q238 138 228 138H214M26 138H12Q2 138 2 128V114';

interface PhotoGuideProps {
  title: string;
  description: string;
  /** A drawing of the subject. */
  children: ReactNode;
}

/** A viewfinder that shows what to photograph. */
export function PhotoGuide({ title, description, children }: PhotoGuideProps) {
  const isTablet = useIsTablet();
  return (
    <Column gap="lg" align="center" style={[styles.guide, isTablet && styles.tabletGuide]}>
      <View aria-hidden style={styles.viewfinder}>
        {children}
        <Svg viewBox="0 0 240 140" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={artworkColors.white}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Column gap="xs">
        <Text role="heading" variant="heading" tone="onArtwork" align="center">
          {title}
        </Text>
        <Text variant="small" tone="onArtwork" align="center">
          {description}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.base,
    backgroundColor: artworkColors.brand,
  },
  tabletGuide: { justifyContent: 'center', minHeight: 360 },
  viewfinder: { width: 240, height: 140, alignItems: 'center', justifyContent: 'center' },
});
