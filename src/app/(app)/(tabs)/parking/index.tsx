import Navigation from 'lucide-react-native/icons/navigation';

import { LocationNotice } from '@/components/parking/location-notice';
import { OtherSpotList } from '@/components/parking/other-spot-list';
import { OverviewPanel } from '@/components/parking/overview-panel';
import { ParkingScreen } from '@/components/parking/parking-screen';
import { SaveSpotButtons } from '@/components/parking/save-spot-buttons';
import { SpotCard } from '@/components/parking/spot-card';
import { Button } from '@/components/ui/button';
import { VehiclePicker } from '@/components/vehicles/vehicle-picker';
import { useLocale } from '@/lib/i18n/use-locale';
import { openFindScreen } from '@/lib/parking/navigation';
import { findSpot } from '@/lib/parking/spots';
import { selectVehicle, useSelectedVehicleId } from '@/lib/parking/use-selected-vehicle';
import { useSpots } from '@/lib/parking/use-spots';

export default function ParkingOverviewScreen() {
  const { t } = useLocale();
  const spots = useSpots();
  const vehicleId = useSelectedVehicleId();
  const spot = findSpot(spots, vehicleId);
  const otherSpots = spots.filter((otherSpot) => otherSpot.vehicleId !== vehicleId);

  return (
    <ParkingScreen
      panel={<OverviewPanel spot={spot} vehicleId={vehicleId} />}
      buttons={
        <>
          <SaveSpotButtons vehicleId={vehicleId} hasSpot={spot !== null} />
          {spot && (
            <Button
              label={t('parking.find')}
              icon={Navigation}
              grow
              onPress={() => openFindScreen(vehicleId)}
            />
          )}
        </>
      }
    >
      <LocationNotice />
      <VehiclePicker
        vehicleId={vehicleId}
        noneLabel={t('parking.noVehicle')}
        onChange={(vehicle) => selectVehicle(vehicle?.id ?? null)}
      />
      {spot && <SpotCard spot={spot} />}
      {otherSpots.length > 0 && <OtherSpotList spots={otherSpots} />}
    </ParkingScreen>
  );
}
