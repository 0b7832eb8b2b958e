import FileDown from 'lucide-react-native/icons/file-down';

import { IconButton } from '@/components/ui/icon-button';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { useLocale } from '@/lib/i18n/use-locale';
import { useShareTripLog } from '@/lib/trips/use-share-trip-log';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function ShareLogButton({ vehicle, range }: { vehicle: Vehicle; range: MonthRange }) {
  const { t } = useLocale();
  const share = useShareTripLog(vehicle, range);
  return (
    <IconButton
      icon={FileDown}
      label={t('fleet.exportPdf')}
      disabled={share.isPending}
      onPress={() => share.mutate('pdf')}
    />
  );
}
