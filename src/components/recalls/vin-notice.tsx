import Copy from 'lucide-react-native/icons/copy';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCopyText } from '@/lib/feedback/use-copy-text';
import { useLocale } from '@/lib/i18n/use-locale';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export function VinNotice({ vehicleId }: { vehicleId: string | undefined }) {
  const { t } = useLocale();
  const vin = useVehicle(vehicleId)?.vin ?? '';
  const copyVin = useCopyText(vin, t('recalls.vinCopied'));
  return (
    <Notice message={t('recalls.vinNotice')}>
      {vin !== '' && (
        <Button
          label={t('recalls.copyVin')}
          icon={Copy}
          variant="secondary"
          compact
          onPress={copyVin}
        />
      )}
    </Notice>
  );
}
