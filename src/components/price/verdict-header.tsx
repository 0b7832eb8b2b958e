import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  formatCarLine,
  formatPriceDifference,
  formatVerdict,
  getVerdictStatus,
} from '@/lib/price/presentation';

const VERDICT_ICONS = { bargain: TrendingDown, fair: Check, too_expensive: TrendingUp };

export function VerdictHeader({ result }: { result: PriceCheckResult }) {
  const locale = useLocale();
  const { listing, verdict, basis } = result;
  const price = locale.formatRoundedMoney(listing.askingPriceCents, listing.currency);
  const verdictLabel = formatVerdict(result, locale);
  return (
    <Column gap="xs">
      <Text variant="small" tone="muted">
        {formatCarLine(listing, locale)}
      </Text>
      <Row
        accessible
        role="heading"
        aria-label={`${price}, ${verdictLabel}`}
        gap="xs"
        justify="space-between"
        wrap
      >
        <Text variant="figureLarge">{price}</Text>
        <Badge
          label={verdictLabel}
          status={getVerdictStatus(result)}
          icon={basis === 'offers' ? VERDICT_ICONS[verdict] : Sparkles}
          size="large"
        />
      </Row>
      <Text>{formatPriceDifference(result, locale)}</Text>
    </Column>
  );
}
