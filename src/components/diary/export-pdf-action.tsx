import FileDown from 'lucide-react-native/icons/file-down';

import { VehicleActionButton } from '@/components/vehicles/vehicle-action-button';
import { useDatabase } from '@/lib/database/database';
import { readAllEntries } from '@/lib/diary/queries';
import { buildVehicleDocument } from '@/lib/diary/vehicle-document';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { useLocale } from '@/lib/i18n/use-locale';
import { useCustomFields } from '@/lib/vehicles/use-custom-fields';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function ExportPdfAction({ vehicle }: { vehicle: Vehicle }) {
  const locale = useLocale();
  const database = useDatabase();
  const customFields = useCustomFields(vehicle.id);
  const share = useShareDocument(() =>
    buildVehicleDocument(
      { vehicle, customFields, entries: readAllEntries(database, vehicle.id) },
      locale,
    ),
  );
  return (
    <VehicleActionButton
      icon={FileDown}
      label={locale.t('diary.pdf.action')}
      loading={share.isPending}
      onPress={() => share.mutate('pdf')}
    />
  );
}
