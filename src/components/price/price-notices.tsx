import Sparkles from 'lucide-react-native/icons/sparkles';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { listWarnings } from '@/lib/price/presentation';

interface PriceNoticesProps {
  result: PriceCheckResult;
  onAddFacts(): void;
}

export function PriceNotices({ result, onAddFacts }: PriceNoticesProps) {
  const { t, formatRoundedMoney } = useLocale();
  const marketPrice = formatRoundedMoney(result.marketPriceCents, result.listing.currency);
  return (
    <>
      {listWarnings(result).map((warning) => (
        <Notice
          key={warning}
          status={warning === 'suspicious' ? 'danger' : 'warning'}
          title={t(`price.warnings.${warning}.title`)}
          message={t(`price.warnings.${warning}.message`)}
        >
          {warning === 'missingFacts' && (
            <Button
              label={t('price.correction.add')}
              variant="secondary"
              compact
              onPress={onAddFacts}
            />
          )}
        </Notice>
      ))}
      {result.basis === 'ai_estimate' && (
        <Notice
          status="info"
          icon={Sparkles}
          title={t('price.estimateNotice')}
          message={`${t('price.marketPrice.ai_estimate')}: ${marketPrice}`}
        />
      )}
    </>
  );
}
