import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const CARD_WIDTH = 112;

export function AdvertDrawing() {
  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.picture}>
        <Backdrop color={artworkColors.greenBackdrop} horizon={0.8} />
        <VehicleDrawing name="hatchback" paintColor={artworkColors.silverPaint} />
      </View>
      <Row style={styles.caption}>
        <Column gap="xs" grow>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Column>
        <Text variant="figure" maxFontSizeMultiplier={1} style={styles.currency}>
          €
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: artworkColors.white,
    transform: [{ rotate: '3deg' }],
  },
  picture: {
    padding: spacing.xs,
    paddingTop: spacing.xl,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  caption: { padding: spacing.xs },
  line: {
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: artworkColors.silverPaint,
  },
  shortLine: { width: '60%' },
  currency: { color: artworkColors.ink },
});
