import type { VehicleLabel } from '@/lib/api/generated';
import { getModelName } from '@/lib/vehicles/names';

/** "Service 1 · VW Caddy" */
export function describeVehicle(vehicle: VehicleLabel): string {
  return [vehicle.nickname, getModelName({ ...vehicle, engine: null })].filter(Boolean).join(' · ');
}
