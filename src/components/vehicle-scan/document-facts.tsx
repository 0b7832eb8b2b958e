import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import type { ScanFact } from '@/lib/vehicle-scan/presentation';
import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const { documentPaper, documentPrint, ink } = artworkColors;

/** Shows facts as the cells of a registration document. */
export function DocumentFacts({ facts }: { facts: ScanFact[] }) {
  const { t } = useLocale();
  if (facts.length === 0) return null;
  return (
    <Column gap="sm" style={styles.paper}>
      <Text role="heading" variant="label" style={styles.print}>
        {t('vehicleScan.documentTitle')}
      </Text>
      <View style={styles.table}>
        {facts.map(({ field, label, value, isDoubtful }) => (
          <View key={field} style={[styles.cell, field === 'vin' && styles.wideCell]}>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="captionMedium" style={styles.print}>
                {label}
              </Text>
              {isDoubtful && <Badge label={t('vehicleForm.doubtful')} status="warning" />}
            </Row>
            <Text variant="figure" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.md, borderRadius: radius.base, backgroundColor: documentPaper },
  // Its background shows between the cells as their borders.
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    padding: 1,
    backgroundColor: mixColors(documentPaper, documentPrint, 0.4),
  },
  cell: { flexGrow: 1, flexBasis: '45%', padding: spacing.sm, backgroundColor: documentPaper },
  wideCell: { flexBasis: '90%' },
  print: { color: documentPrint },
  value: { color: ink },
});
