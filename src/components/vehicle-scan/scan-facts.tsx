import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import type { ScanFact } from '@/lib/vehicle-scan/presentation';

export function ScanFacts({ facts }: { facts: ScanFact[] }) {
  const { t } = useLocale();
  if (facts.length === 0) return null;
  return (
    <TileGrid tabletColumnCount={2} rowGap="lg">
      {facts.map(({ field, label, value, isDoubtful }) => (
        <Column key={field}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Row gap="xs" wrap>
            <Text variant="bodyMedium" selectable>
              {value}
            </Text>
            {isDoubtful && <Badge label={t('vehicleForm.doubtful')} status="warning" />}
          </Row>
        </Column>
      ))}
    </TileGrid>
  );
}
