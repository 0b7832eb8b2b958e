import Handshake from 'lucide-react-native/icons/handshake';

import { FleetVehicleActions } from '@/components/fleet/fleet-vehicle-actions';
import { FleetVehicleLinks } from '@/components/fleet/fleet-vehicle-links';
import { VehicleLimitNotice } from '@/components/sync/vehicle-limit-notice';
import { Notice } from '@/components/ui/notice';
import { SplitLayout } from '@/components/ui/split-layout';
import { isFleetVehicle } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsWideTablet } from '@/theme/use-theme';

import { InspectionPanel } from './inspection-panel';
import { ProfileDetails } from './profile-details';
import { ProfileHeader } from './profile-header';
import { VehicleActions } from '../vehicle-actions';
import { VehicleScreen, type VehicleTabProps } from '../vehicle-screen';

export function ProfileTab({ vehicle, tabStrip }: VehicleTabProps) {
  const { t } = useLocale();
  const isWide = useIsWideTablet();
  return (
    <VehicleScreen vehicle={vehicle}>
      <SplitLayout
        stacked={!isWide}
        primary={
          <>
            <ProfileHeader vehicle={vehicle} />
            <VehicleLimitNotice vehicleId={vehicle.id} />
            {isFleetVehicle(vehicle) && !vehicle.isSold && (
              <FleetVehicleActions vehicle={vehicle} />
            )}
            <VehicleActions vehicle={vehicle} />
          </>
        }
        secondary={
          <>
            {tabStrip}
            {vehicle.isSold ? (
              <Notice
                icon={Handshake}
                title={t('garage.sold')}
                message={t('profile.sold.description')}
              />
            ) : (
              <InspectionPanel vehicle={vehicle} />
            )}
            {isFleetVehicle(vehicle) && <FleetVehicleLinks vehicleId={vehicle.id} />}
            <ProfileDetails vehicle={vehicle} />
          </>
        }
      />
    </VehicleScreen>
  );
}
