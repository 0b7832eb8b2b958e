import { useLocale } from '@/lib/i18n/use-locale';
import type { CompanyCarBenefit } from '@/lib/tools/taxes/company-car';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

const SHARE_BY_DIVISOR = { 1: 'full', 2: 'half', 4: 'quarter' } as const;

export function CompanyCarBreakdown({ benefit }: { benefit: CompanyCarBenefit }) {
  const { t, formatMoney } = useLocale();
  return (
    <Breakdown
      notes={[
        t('tools.companyCar.taxNote'),
        benefit.hasBatteryDeduction && t('tools.companyCar.batteryNote'),
      ]}
    >
      <BreakdownRow
        label={t('tools.companyCar.base')}
        detail={t(`tools.companyCar.shares.${SHARE_BY_DIVISOR[benefit.divisor]}`)}
        value={formatMoney(benefit.baseCents)}
      />
      <BreakdownRow
        label={t('tools.companyCar.privateUse')}
        detail={t('tools.companyCar.privateUseRate')}
        value={formatMoney(benefit.privateUseCents)}
      />
      <BreakdownRow
        label={t('tools.companyCar.commute')}
        detail={t('tools.companyCar.commuteRate', { km: benefit.fullCommuteKm })}
        value={formatMoney(benefit.commuteCents)}
      />
      <BreakdownRow label={t('tools.perMonth')} value={formatMoney(benefit.benefitCents)} isTotal />
      <BreakdownRow label={t('tools.perYear')} value={formatMoney(12 * benefit.benefitCents)} />
    </Breakdown>
  );
}
