import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import { FirstSyncGuard } from '@/components/fleet/first-sync-guard';
import { IncompleteSyncNotice } from '@/components/fleet/incomplete-sync-notice';
import { VehicleChoiceButton } from '@/components/fleet/vehicle-choice-button';
import { Column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/empty-state';
import { PeriodPicker } from '@/components/ui/period-picker';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { ListFrameProps } from '@/components/ui/virtualized-list';
import { getMonth } from '@/lib/dates/calendar-month';
import { getDefaultPeriod, getMonthRange, listPeriods, type Period } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { groupByMonth } from '@/lib/trips/totals';
import { useLastMonthsByYear, useMonthTotals } from '@/lib/trips/use-trips';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DriverTotals } from './driver-totals';
import { PurposeSummary } from './purpose-summary';
import { ShareLogButton } from './share-log-button';
import { TotalGroups } from './total-groups';
import { TripList } from './trip-list';
import { type Breakdown, TripLogLayout } from './trip-log-layout';
import { VehicleLogList } from './vehicle-log-list';

/** The log of one vehicle; without one, the totals of all vehicles with a link to each log. */
export function TripLogScreen({ vehicle }: { vehicle: Vehicle | null }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const isAdmin = useOrganization()?.role === 'admin';
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const months = useLastMonthsByYear(vehicle?.id);
  const period = selectedPeriod ?? getDefaultPeriod(months[0] ?? getMonth(today), today);
  const range = getMonthRange(period, today);
  const totals = useMonthTotals(range, { vehicleId: vehicle?.id });
  const footer = (
    <VehicleChoiceButton
      label={t('trips.log')}
      vehicleId={vehicle?.id}
      pathname="/fleet/trips/new"
    />
  );

  if (months.length === 0) {
    return (
      <Screen title={t('trips.title')} footer={footer}>
        <FirstSyncGuard>
          <EmptyState
            icon={Route}
            title={t('trips.empty.title')}
            description={t('trips.empty.description')}
          />
        </FirstSyncGuard>
      </Screen>
    );
  }

  const summary = (
    <>
      <IncompleteSyncNotice />
      <Column>
        <Row>
          <PeriodPicker periods={listPeriods(months)} value={period} onChange={setSelectedPeriod} />
          <Text variant="label" align="right" numberOfLines={1} grow>
            {vehicle && getVehicleName(vehicle)}
          </Text>
        </Row>
        <PurposeSummary totals={totals} />
      </Column>
    </>
  );
  const byMonth: Breakdown = {
    value: 'months',
    label: t('trips.totals.months'),
    content: <TotalGroups groups={groupByMonth(totals, locale)} />,
  };
  const byDriver: Breakdown = {
    value: 'drivers',
    label: t('trips.totals.drivers'),
    content: <DriverTotals range={range} vehicleId={vehicle?.id} />,
  };
  const renderList = (props: ListFrameProps) =>
    vehicle ? (
      <TripList vehicle={vehicle} range={range} totals={totals} {...props} />
    ) : (
      <VehicleLogList range={range} {...props} />
    );

  return (
    <Screen
      title={t('trips.title')}
      actions={vehicle && <ShareLogButton vehicle={vehicle} range={range} />}
      scrollable={false}
      footer={footer}
    >
      <TripLogLayout
        summary={summary}
        breakdowns={isAdmin ? [byMonth, byDriver] : [byMonth]}
        listLabel={t(vehicle ? 'trips.totals.trips' : 'fleet.vehicles')}
        renderList={renderList}
      />
    </Screen>
  );
}
