import { useState } from 'react';

import type { Translate } from '@/lib/i18n/locale';
import { indexById } from '@/lib/ids';
import { matchesSearch } from '@/lib/search';
import { getModelName, getVehicleName } from '@/lib/vehicles/names';
import { useVehicle, useVehicles, type Vehicle } from '@/lib/vehicles/use-vehicles';

const MAX_LISTED_NAME_COUNT = 3;

export function isFleetVehicle({ organizationId }: Vehicle): boolean {
  return organizationId !== null;
}

/** Omits sold vehicles. */
export function useFleetVehicles(): Vehicle[] {
  return useVehicles().filter((vehicle) => isFleetVehicle(vehicle) && !vehicle.isSold);
}

/** Keeps a form open if its vehicle is unassigned, because a late record is still accepted. */
export function useRetainedVehicle(vehicleId: string): Vehicle | null {
  const vehicle = useVehicle(vehicleId);
  const [initialVehicle] = useState(vehicle);
  return vehicle ?? initialVehicle;
}

/** Pairs each record with its vehicle, and omits those whose vehicle has left this device. */
export function useWithVehicles<Item extends { vehicleId: string }>(records: Item[]) {
  const vehiclesById = indexById(useVehicles());
  return records.flatMap((record) => {
    const vehicle = vehiclesById.get(record.vehicleId);
    return vehicle ? [{ ...record, vehicle }] : [];
  });
}

/** "VW Caddy · M BH 101" */
export function formatModelAndPlate(vehicle: Vehicle): string {
  return [getModelName(vehicle), vehicle.plate?.replace(/ /g, '\u00a0')]
    .filter(Boolean)
    .join(' · ');
}

/** The line below getVehicleName, which is the model if the vehicle has no nickname. */
export function formatVehicleSubtitle(vehicle: Vehicle): string {
  if (vehicle.nickname !== null) return formatModelAndPlate(vehicle);
  return vehicle.plate ?? String(vehicle.year);
}

export function formatVehicleNames(vehicles: Vehicle[], t: Translate): string {
  return vehicles.length > MAX_LISTED_NAME_COUNT
    ? t('fleet.vehicleCount', { count: vehicles.length })
    : vehicles.map(getVehicleName).join(', ');
}

/** Undefined unless there is exactly one vehicle, so that the user has nothing to choose. */
export function getOnlyVehicleId(vehicles: Vehicle[]): string | undefined {
  return vehicles.length === 1 ? vehicles[0]?.id : undefined;
}

export function searchVehicles(vehicles: Vehicle[], query: string): Vehicle[] {
  if (query === '') return vehicles;
  return vehicles.filter((vehicle) =>
    matchesSearch([vehicle.nickname, formatModelAndPlate(vehicle)], query),
  );
}

export function buildVehicleOption(vehicle: Vehicle) {
  return {
    value: vehicle.id,
    label: getVehicleName(vehicle),
    description: formatVehicleSubtitle(vehicle),
  };
}
