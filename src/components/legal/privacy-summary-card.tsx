import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const HIGHLIGHTS = ['servers', 'tracking', 'photos'] as const;

export function PrivacySummaryCard() {
  const { t } = useLocale();
  return (
    <View style={styles.card}>
      <Backdrop color={artworkColors.brand} horizon={0.9} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="title" tone="onArtwork">
          {t('privacy.headline')}
        </Text>
        {HIGHLIGHTS.map((highlight) => (
          <Row key={highlight}>
            <Icon icon={Check} tone="onArtwork" size="small" />
            <Text variant="label" tone="onArtwork">
              {t(`privacy.highlights.${highlight}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <VehicleDrawing name="estate" paintColor={artworkColors.silverPaint} style={styles.vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, borderRadius: radius.base, overflow: 'hidden' },
  text: { padding: spacing.lg },
  vehicle: { alignSelf: 'flex-end', width: 260, marginRight: spacing.xs },
});
