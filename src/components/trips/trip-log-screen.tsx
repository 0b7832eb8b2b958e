import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import { PeriodPicker } from '@/components/diary/period-picker';
import { VehicleChoiceButton } from '@/components/fleet/vehicle-choice-button';
import { Column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/empty-state';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { TabStrip } from '@/components/ui/tab-strip';
import { Text } from '@/components/ui/text';
import { VirtualizedList } from '@/components/ui/virtualized-list';
import { useToday } from '@/lib/dates/use-today';
import {
  getDefaultPeriod,
  getMonth,
  getMonthRange,
  listPeriods,
  type Period,
} from '@/lib/diary/period';
import { isFleetVehicle } from '@/lib/fleet/fleet-vehicles';
import { usePersonNames } from '@/lib/fleet/people';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { useTripMonths, useTripTotals } from '@/lib/trips/queries';
import { groupByDriver, groupByMonth } from '@/lib/trips/totals';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicles, type Vehicle } from '@/lib/vehicles/use-vehicles';

import { PurposeSummary } from './purpose-summary';
import { ShareLogButton } from './share-log-button';
import { TotalGroups } from './total-groups';
import { TripList } from './trip-list';
import { VehicleLogRow } from './vehicle-log-row';

type Grouping = 'list' | 'drivers' | 'months';

/** The log of one vehicle; without one, the totals of all vehicles with a link to each log. */
export function TripLogScreen({ vehicle }: { vehicle: Vehicle | null }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const getName = usePersonNames();
  const vehicles = useVehicles().filter(isFleetVehicle);
  const isAdmin = useOrganization()?.role === 'admin';
  const [grouping, setGrouping] = useState<Grouping>('list');
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const months = useTripMonths(vehicle?.id);
  const period = selectedPeriod ?? getDefaultPeriod(months[0] ?? getMonth(today), today);
  const range = getMonthRange(period, today);
  const totals = useTripTotals(range, vehicle?.id);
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
        <EmptyState
          icon={Route}
          title={t('trips.empty.title')}
          description={t('trips.empty.description')}
        />
      </Screen>
    );
  }

  const groupings: Option<Grouping>[] = [
    { value: 'list', label: t(vehicle ? 'trips.totals.trips' : 'fleet.vehicles') },
    { value: 'months', label: t('trips.totals.months') },
    { value: 'drivers', label: t('trips.totals.drivers') },
  ];
  const header = (
    <>
      <Column>
        <Row>
          <PeriodPicker periods={listPeriods(months)} value={period} onChange={setSelectedPeriod} />
          <Text variant="label" align="right" numberOfLines={1} grow>
            {vehicle && getVehicleName(vehicle)}
          </Text>
        </Row>
        <PurposeSummary totals={totals} />
      </Column>
      <TabStrip<Grouping>
        options={groupings.filter(({ value }) => isAdmin || value !== 'drivers')}
        value={grouping}
        onChange={setGrouping}
      />
    </>
  );
  const list = vehicle ? (
    <TripList vehicle={vehicle} range={range} totals={totals} header={header} />
  ) : (
    <VirtualizedList
      items={vehicles}
      renderRow={(item) => <VehicleLogRow vehicle={item} range={range} />}
      header={header}
    />
  );

  return (
    <Screen
      title={t('trips.title')}
      actions={vehicle && <ShareLogButton vehicle={vehicle} range={range} />}
      scrollable={grouping !== 'list'}
      footer={footer}
    >
      {grouping === 'list' ? (
        list
      ) : (
        <Column gap="lg">
          {header}
          <TotalGroups
            groups={
              grouping === 'months' ? groupByMonth(totals, locale) : groupByDriver(totals, getName)
            }
          />
        </Column>
      )}
    </Screen>
  );
}
