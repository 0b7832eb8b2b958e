import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/button';
import { useGarageScope } from '@/lib/fleet/garage-scope';
import { useEditableOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export function AddFleetVehicleButton() {
  const { t } = useLocale();
  const { setScope } = useGarageScope();
  if (useEditableOrganization() === null) return null;

  function addVehicle() {
    setScope('fleet');
    router.navigate('/vehicles/add');
  }

  return <Button label={t('garage.addVehicle')} icon={Plus} onPress={addVehicle} />;
}
