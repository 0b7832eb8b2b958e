import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { FairRangeGauge } from '@/components/ui/fair-range-gauge';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildRatingBadge, explainRating, formatInvoiceFacts } from '@/lib/invoice/presentation';
import { formatCostRange } from '@/lib/research/format-cost-range';

const RATING_ICONS = {
  low: TrendingDown,
  fair: CircleCheck,
  questionable: MessageCircleQuestionMark,
  high: TrendingUp,
};

export function InvoiceVerdict({ result }: { result: InvoiceResult }) {
  const locale = useLocale();
  const { t } = locale;
  const { totalCents, currency, rating, comparison, lines } = result;
  const unratedCount = lines.filter((line) => !line.comparison && line.grossCents > 0).length;
  return (
    <Column gap="xs">
      <Text variant="small" tone="muted">
        {formatInvoiceFacts(result, locale)}
      </Text>
      <Row justify="space-between" wrap>
        <Text variant="figureLarge">{locale.formatMoney(totalCents, currency)}</Text>
        {rating !== null && (
          <Badge {...buildRatingBadge(rating, locale)} icon={RATING_ICONS[rating]} size="large" />
        )}
      </Row>
      <Text>{explainRating(result, locale)}</Text>
      {comparison && (
        <FairRangeGauge
          amountCents={comparison.amountCents}
          fairRange={comparison.marketRange}
          labels={{
            low: t('invoice.ratings.low'),
            fair: `${t('invoice.marketRange')} ${formatCostRange(comparison.marketRange, locale)}`,
            high: t('invoice.ratings.high'),
          }}
        />
      )}
      {comparison && unratedCount > 0 && (
        <Text variant="small" tone="muted">
          {t('invoice.unratedLines', { count: unratedCount })}
        </Text>
      )}
    </Column>
  );
}
