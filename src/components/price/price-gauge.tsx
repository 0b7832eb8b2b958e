import { FairRangeGauge } from '@/components/ui/fair-range-gauge';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

export function PriceGauge({ result }: { result: PriceCheckResult }) {
  const { t, formatRoundedMoney } = useLocale();
  const { fairRange, listing, basis } = result;
  return (
    <FairRangeGauge
      amountCents={listing.askingPriceCents}
      fairRange={fairRange}
      labels={{
        low: t('price.verdicts.offers.bargain'),
        fair: t('price.fairRange', {
          min: formatRoundedMoney(fairRange.minCents, listing.currency),
          max: formatRoundedMoney(fairRange.maxCents, listing.currency),
        }),
        high: t('price.verdicts.offers.too_expensive'),
      }}
      dimmed={basis === 'ai_estimate'}
    />
  );
}
