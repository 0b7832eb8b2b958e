import { router } from 'expo-router';

import { requestSync } from '@/lib/sync/sync-store';

export function openDiaryImport(vehicleId: string): void {
  // The duplicate check needs the entries that another device has imported.
  requestSync();
  router.navigate({ pathname: '/vehicles/[vehicleId]/import', params: { vehicleId } });
}
