import { router } from 'expo-router';

export function openDiaryImport(vehicleId: string): void {
  router.push({ pathname: '/vehicles/[vehicleId]/import', params: { vehicleId } });
}
