import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { formatPeriod, getMonthRange } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { useMonthTotals } from '@/lib/trips/use-trips';

import { PurposeSummary } from './purpose-summary';

const PERIOD = 'last12Months';

export function DriverDistance({ driverId }: { driverId: string }) {
  const { t } = useLocale();
  const totals = useMonthTotals(getMonthRange(PERIOD, useToday()), { driverId });
  if (totals.length === 0) return null;
  return (
    <Column>
      <Text variant="label" tone="muted">
        {formatPeriod(PERIOD, t)}
      </Text>
      <PurposeSummary totals={totals} />
    </Column>
  );
}
