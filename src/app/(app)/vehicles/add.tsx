import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { AddMethod } from '@/components/garage/add-method';
import { GarageFullScreen } from '@/components/garage/garage-full-screen';
import { RegistrationExcerpt } from '@/components/type-codes/registration-excerpt';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { ScanMethod } from '@/components/vehicle-scan/scan-method';
import { useAddsToFleet } from '@/lib/fleet/garage-scope';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsVehicleLimitReached } from '@/lib/vehicles/vehicle-limit';

export default function AddVehicleScreen() {
  const { t } = useLocale();
  const addsToFleet = useAddsToFleet();
  const isLimitReached = useIsVehicleLimitReached() && !addsToFleet;
  if (isLimitReached) return <GarageFullScreen />;

  return (
    <Screen title={t('garage.addVehicle')}>
      <Column gap="md">
        <ScanMethod />
        <AddMethod
          icon={Hash}
          title={t('garage.methods.typeCode')}
          description={t('garage.methods.typeCodeDescription')}
          onPress={() => router.navigate('/vehicles/new?method=type-code')}
        >
          <RegistrationExcerpt />
        </AddMethod>
        <AddMethod
          icon={PencilLine}
          title={t('garage.methods.manual')}
          description={t('garage.methods.manualDescription')}
          onPress={() => router.navigate('/vehicles/new')}
        />
      </Column>
    </Screen>
  );
}
