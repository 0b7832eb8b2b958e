import type { Vehicle } from '@/lib/vehicles/use-vehicles';

/** The server rejects the id of a vehicle that exists only on this device. */
export function getSyncedVehicleId(vehicle: Vehicle | null): string | null {
  return vehicle && vehicle.version > 0 ? vehicle.id : null;
}
