import type { MonthlyDistance } from '@/lib/api/generated';
import { listChartIntervals } from '@/lib/diary/chart-bars';
import { TRIP_PURPOSES } from '@/lib/trips/totals';
import { NoTripsState } from '~/components/trips/no-trips-state';
import { Panel } from '~/components/ui/panel';
import { useLocale, useMonthRange } from '~/lib/preferences';

import { BarChart } from './bar-chart';

export function DistancePanel({ distances }: { distances: MonthlyDistance[] }) {
  const { t, formatMileage } = useLocale();
  const intervals = listChartIntervals(distances, useMonthRange());
  const series = TRIP_PURPOSES.map((purpose) => ({
    name: purpose,
    label: t(`trips.purposes.${purpose}`),
    monthlyValues: distances
      .filter((distance) => distance.purpose === purpose)
      .map(({ month, distanceKm }) => ({ month, value: distanceKm })),
  }));

  return (
    <Panel title={t('dashboard.overview.distanceByPurpose')}>
      {distances.length > 0 ? (
        <BarChart intervals={intervals} series={series} formatValue={formatMileage} />
      ) : (
        <NoTripsState />
      )}
    </Panel>
  );
}
