import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';

import { VehicleGrid } from '@/components/garage/vehicle-grid';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import type { FleetOrganization } from '@/lib/api/generated';
import { searchVehicles } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';
import { MIN_SEARCHABLE_COUNT } from '@/lib/search';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { useIsWideTablet } from '@/theme/use-theme';

import { DriverVehicleCard } from './driver-vehicle-card';
import { EmptyFleetGarage } from './empty-fleet-garage';
import { InvitationCards } from './invitation-cards';
import { LapsedNotice } from './lapsed-notice';

interface FleetGarageProps {
  organization: FleetOrganization;
  vehicles: Vehicle[];
}

/** An admin's vehicles are a grid that scrolls by itself; everything else needs a scrolling parent. */
export function FleetGarage({ organization, vehicles }: FleetGarageProps) {
  const { t } = useLocale();
  const isWideTablet = useIsWideTablet();
  const [query, setQuery] = useState('');
  const { name, role } = organization;
  const header = (
    <>
      <InvitationCards />
      <List bordered>
        <ListRow
          icon={Building2}
          title={name}
          subtitle={t(`fleet.home.${role}Link`)}
          onPress={() => router.navigate('/fleet')}
        />
      </List>
      <LapsedNotice />
    </>
  );

  if (role === 'admin' && vehicles.length > 0) {
    const matches = searchVehicles(vehicles, query);
    return (
      <VehicleGrid vehicles={matches}>
        {header}
        {vehicles.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField initialQuery={query} onSearch={setQuery} />
        )}
        {matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
      </VehicleGrid>
    );
  }

  const unsoldVehicles = vehicles.filter(({ isSold }) => !isSold);
  return (
    <>
      {header}
      {unsoldVehicles.length === 0 && <EmptyFleetGarage role={role} />}
      <TileGrid phoneColumnCount={1} tabletColumnCount={isWideTablet ? 2 : 1} rowGap="xl">
        {unsoldVehicles.map((vehicle) => (
          <DriverVehicleCard key={vehicle.id} vehicle={vehicle} />
        ))}
      </TileGrid>
    </>
  );
}
