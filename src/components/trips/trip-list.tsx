import { MonthHeader } from '@/components/ui/month-header';
import { Separator } from '@/components/ui/separator';
import { type ListFrameProps, VirtualizedList } from '@/components/ui/virtualized-list';
import { getMonth, type MonthRange } from '@/lib/dates/calendar-month';
import { useLocale } from '@/lib/i18n/use-locale';
import { sumDistances, type MonthTotal } from '@/lib/trips/totals';
import { filterByMonths, type LogEntry } from '@/lib/trips/trip-log';
import { useTripLog } from '@/lib/trips/use-trips';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { TripRow } from './trip-row';

interface TripListProps extends ListFrameProps {
  vehicle: Vehicle;
  range: MonthRange;
  totals: MonthTotal[];
}

export function TripList({ vehicle, range, totals, ...frameProps }: TripListProps) {
  const { formatMileage } = useLocale();
  const entries = filterByMonths(useTripLog(vehicle), range).reverse();

  function renderRow(entry: LogEntry, index: number) {
    const month = getMonth(entry.trip.date);
    const isFirstOfMonth = !entries[index - 1]?.trip.date.startsWith(month);
    return (
      <>
        {isFirstOfMonth ? (
          <MonthHeader
            month={month}
            subtotal={formatMileage(sumDistances(totals.filter((total) => total.month === month)))}
          />
        ) : (
          <Separator />
        )}
        <TripRow entry={entry} />
      </>
    );
  }

  return (
    <VirtualizedList items={entries} renderRow={renderRow} {...frameProps} separated={false} />
  );
}
