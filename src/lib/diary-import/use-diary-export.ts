import { useMutation } from '@tanstack/react-query';

import { useDatabase } from '@/lib/database/database';
import { readAllEntries } from '@/lib/diary/queries';
import { buildFileName } from '@/lib/documents/file-name';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { useServices } from '@/services/services';

import { buildDiaryCsv } from './diary-csv';

/** Reads the local database, so the file includes unsynced entries and needs no connection. */
export function useDiaryExport(vehicle: Vehicle) {
  const database = useDatabase();
  const locale = useLocale();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: () =>
      sharing.shareTextFile(
        buildFileName(getVehicleName(vehicle), 'csv'),
        buildDiaryCsv(readAllEntries(database, vehicle.id), locale),
      ),
    onError: showErrorToast,
  });
}
