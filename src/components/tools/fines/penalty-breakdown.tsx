import type { ReactNode } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';
import type { Penalty } from '@/lib/tools/fines/penalty';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

interface PenaltyBreakdownProps {
  penalty: Penalty;
  probationClass: 'A' | 'B';
  note: string;
  /** Rows above the amounts. */
  children?: ReactNode;
}

export function PenaltyBreakdown({
  penalty,
  probationClass,
  note,
  children,
}: PenaltyBreakdownProps) {
  const { t, formatMoney } = useLocale();
  const isWarning = penalty.fineCents > 0 && penalty.feeCents === 0;
  return (
    <Breakdown
      notes={[
        note,
        penalty.points > 0 && t(`tools.penalty.probation${probationClass}`),
        penalty.banMonths > 0 && t('tools.penalty.banNote'),
      ]}
    >
      {children}
      <BreakdownRow
        label={t(isWarning ? 'tools.penalty.warning' : 'tools.penalty.fine')}
        value={formatMoney(penalty.fineCents)}
      />
      {penalty.feeCents > 0 && (
        <BreakdownRow label={t('tools.penalty.fees')} value={formatMoney(penalty.feeCents)} />
      )}
      <BreakdownRow label={t('tools.total')} value={formatMoney(penalty.totalCents)} isTotal />
    </Breakdown>
  );
}
