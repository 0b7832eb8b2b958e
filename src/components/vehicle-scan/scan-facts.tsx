import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { ScanResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { listScanFacts } from '@/lib/vehicle-scan/presentation';
import { spacing } from '@/theme/spacing';

export function ScanFacts({ result }: { result: ScanResult }) {
  const locale = useLocale();
  return (
    <List>
      {listScanFacts(result, locale).map(({ label, value, isDoubtful }) => (
        <Row key={label} gap="xs" justify="space-between" wrap style={styles.fact}>
          <Row>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            {isDoubtful && <Badge label={locale.t('vehicleForm.doubtful')} status="warning" />}
          </Row>
          <Text selectable>{value}</Text>
        </Row>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: spacing.md } });
