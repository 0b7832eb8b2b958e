import { KeyFigure } from '@/components/ui/key-figure';
import { getMonth } from '@/lib/dates/calendar-month';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { sumDistances } from '@/lib/trips/totals';
import { useMonthTotals } from '@/lib/trips/use-trips';

export function MonthDistanceFigure() {
  const { t, formatMileage } = useLocale();
  const month = getMonth(useToday());
  const totals = useMonthTotals({ firstMonth: month, lastMonth: month }, {});
  return (
    <KeyFigure
      label={t('fleet.home.thisMonth')}
      value={formatMileage(sumDistances(totals))}
      tone="onArtwork"
    />
  );
}
