import type { Vehicle } from './use-vehicles';

export const MAX_PLAUSIBLE_INCREASE_KM = 10_000;

type MileageReadings = Pick<Vehicle, 'mileageKm' | 'highestMileageKm'>;

/** Only the vehicle's own reading can be lowered; that of a diary entry or a trip would remain. */
export function getMinMileageKm({ mileageKm, highestMileageKm }: MileageReadings): number {
  return highestMileageKm === mileageKm ? 0 : (highestMileageKm ?? 0);
}

export function classifyMileageUpdate(
  currentKm: number | null,
  enteredKm: number,
): 'plausible' | 'lower' | 'muchHigher' {
  if (currentKm === null) return 'plausible';
  if (enteredKm < currentKm) return 'lower';
  return enteredKm - currentKm > MAX_PLAUSIBLE_INCREASE_KM ? 'muchHigher' : 'plausible';
}
