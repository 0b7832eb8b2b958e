import { useState } from 'react';

import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { type ListFrameProps, VirtualizedList } from '@/components/ui/virtualized-list';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { isFleetVehicle, searchVehicles } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';
import { MIN_SEARCHABLE_COUNT } from '@/lib/search';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

import { VehicleLogRow } from './vehicle-log-row';

export function VehicleLogList({ range, header, padded }: ListFrameProps & { range: MonthRange }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const vehicles = useVehicles().filter(isFleetVehicle);
  const matches = searchVehicles(vehicles, query);
  return (
    <VirtualizedList
      items={matches}
      renderRow={(vehicle) => <VehicleLogRow vehicle={vehicle} range={range} />}
      padded={padded}
      header={
        <>
          {header}
          {vehicles.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField initialQuery={query} onSearch={setQuery} />
          )}
          {matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
        </>
      }
    />
  );
}
