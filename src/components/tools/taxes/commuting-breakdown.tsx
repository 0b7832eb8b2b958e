import { useLocale } from '@/lib/i18n/use-locale';
import type { CommutingAllowance } from '@/lib/tools/taxes/commuting';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

interface CommutingBreakdownProps {
  allowance: CommutingAllowance;
  dayCount: number;
}

export function CommutingBreakdown({ allowance, dayCount }: CommutingBreakdownProps) {
  const { t, formatMoney } = useLocale();
  return (
    <Breakdown
      notes={[
        allowance.isCapped && t('tools.commuting.capNote'),
        allowance.usesTicketCosts && t('tools.commuting.ticketNote'),
        t('tools.commuting.deductionNote'),
      ]}
    >
      {allowance.parts.map(({ kind, km, centsPerKm, cents }) => (
        <BreakdownRow
          key={kind}
          label={t(`tools.commuting.parts.${kind}`)}
          detail={`${dayCount} × ${km} km × ${formatMoney(centsPerKm)}`}
          value={formatMoney(cents)}
        />
      ))}
      <BreakdownRow
        label={t('tools.commuting.deductible')}
        value={formatMoney(allowance.allowanceCents)}
        isTotal
      />
      <BreakdownRow
        label={t('tools.commuting.aboveLumpSum')}
        value={formatMoney(allowance.aboveLumpSumCents)}
      />
    </Breakdown>
  );
}
