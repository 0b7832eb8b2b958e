import { router } from 'expo-router';

import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';

export function openRecallCheck({ make, model, year }: MakeModelYear, vehicleId?: string): void {
  router.navigate({ pathname: '/recalls/result', params: { make, model, year, vehicleId } });
}
