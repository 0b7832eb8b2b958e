import type { Vehicle } from './use-vehicles';

export function canEditVehicle(vehicle: Vehicle): boolean {
  return vehicle.role !== 'driver';
}
