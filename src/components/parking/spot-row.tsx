import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import type { ParkingSpot } from '@/lib/database/schema/parking';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatTimeParked } from '@/lib/parking/format';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import { ParkingSign } from './parking-sign';

const REFRESH_INTERVAL_MS = 5000;

interface SpotRowProps {
  spot: ParkingSpot;
  title: string;
  trailing?: ReactNode;
  onPress(): void;
}

export function SpotRow({ spot, ...rowProps }: SpotRowProps) {
  const locale = useLocale();
  const vehicle = useVehicle(spot.vehicleId);
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const facts = [
    vehicle ? getVehicleName(vehicle) : locale.t('parking.unnamedVehicle'),
    formatTimeParked(spot.savedAt, currentTime, locale),
    spot.isApproximate && locale.t('parking.approximate'),
  ];
  return (
    <ListRow
      leading={vehicle ? <VehicleThumbnail vehicle={vehicle} /> : <ParkingSign />}
      subtitle={facts.filter(Boolean).join(' · ')}
      fullTitle
      {...rowProps}
    />
  );
}
