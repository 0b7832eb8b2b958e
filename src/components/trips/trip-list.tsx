import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { type ListFrameProps, VirtualizedList } from '@/components/ui/virtualized-list';
import { getMonth, type MonthRange } from '@/lib/diary/period';
import { useLocale } from '@/lib/i18n/use-locale';
import { useTripLog } from '@/lib/trips/queries';
import { sumDistances, type TripTotal } from '@/lib/trips/totals';
import { filterByMonths, type LogEntry } from '@/lib/trips/trip-log';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { spacing } from '@/theme/spacing';

import { TripRow } from './trip-row';

interface TripListProps extends ListFrameProps {
  vehicle: Vehicle;
  range: MonthRange;
  totals: TripTotal[];
}

export function TripList({ vehicle, range, totals, ...frameProps }: TripListProps) {
  const { formatDate, formatMileage } = useLocale();
  const entries = filterByMonths(useTripLog(vehicle), range);

  function renderRow(entry: LogEntry, index: number) {
    const month = getMonth(entry.trip.date);
    const isFirstOfMonth = !entries[index - 1]?.trip.date.startsWith(month);
    return (
      <>
        {isFirstOfMonth ? (
          <Row accessible role="heading" justify="space-between" style={styles.month}>
            <Text variant="label" tone="muted">
              {formatDate(month, 'monthYear')}
            </Text>
            <Text variant="label" tone="muted">
              {formatMileage(sumDistances(totals.filter((total) => total.month === month)))}
            </Text>
          </Row>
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

const styles = StyleSheet.create({ month: { paddingTop: spacing.lg } });
