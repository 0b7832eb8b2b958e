import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { MarketComparison } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildComparisonBadge } from '@/lib/invoice/presentation';
import { formatCostRange } from '@/lib/research/format-cost-range';

interface MarketComparisonCaptionProps {
  comparison: MarketComparison;
  rangeLabel: string;
}

export function MarketComparisonCaption({ comparison, rangeLabel }: MarketComparisonCaptionProps) {
  const locale = useLocale();
  return (
    <Row justify="space-between">
      <Text variant="small" tone="muted">
        {`${rangeLabel}: ${formatCostRange(comparison.marketRange, locale)}`}
      </Text>
      <Badge {...buildComparisonBadge(comparison, locale)} />
    </Row>
  );
}
