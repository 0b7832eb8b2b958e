import { FigureCard } from '@/components/artwork/figure-card';
import { useLocale } from '@/lib/i18n/use-locale';

import { CoinStacks } from './coin-stacks';

export function BalanceCard({ balance }: { balance: number }) {
  const { t } = useLocale();
  return (
    <FigureCard
      label={t('credits.balance')}
      value={t('credits.count', { count: balance })}
      description={t(balance > 0 ? 'credits.explanation' : 'credits.emptyExplanation')}
    >
      <CoinStacks size="large" width="100%" />
    </FigureCard>
  );
}
