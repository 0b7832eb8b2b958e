import { and, desc, inArray, not } from 'drizzle-orm';

import { type Damage, damages } from '@/lib/database/schema/fleet';
import { vehicles } from '@/lib/database/schema/vehicles';
import { countRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { useWithVehicles } from '@/lib/fleet/fleet-vehicles';
import { matchVehicle } from '@/lib/fleet/match-vehicle';
import { getAuthorId } from '@/lib/fleet/people';
import { indexById } from '@/lib/ids';
import { type Photo, usePhotos } from '@/lib/photos/use-photos';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export type VehicleDamage = Damage & { vehicle: Vehicle };

/** Open damages first, then the newest. Without vehicleId, those of all vehicles. */
export function useDamages(vehicleId?: string): VehicleDamage[] {
  return useWithVehicles(
    useLocalQuery({
      key: ['damages', vehicleId],
      tables: [damages],
      read: (database) =>
        database
          .select()
          .from(damages)
          .where(matchVehicle(damages, vehicleId))
          .orderBy(damages.isRepaired, desc(damages.date), desc(damages.createdAt))
          .all(),
    }),
  );
}

/** Like useDamages, omits a damage whose vehicle has left this device. */
export function useOpenDamageCount(vehicleId?: string): number {
  return useLocalQuery({
    key: ['openDamageCount', vehicleId],
    tables: [damages, vehicles],
    read(database) {
      const hasVehicle = inArray(
        damages.vehicleId,
        database.select({ id: vehicles.id }).from(vehicles),
      );
      const condition = and(matchVehicle(damages, vehicleId), not(damages.isRepaired), hasVehicle);
      return countRows(database, damages, condition);
    },
  });
}

export function useDamage(damageId: string): VehicleDamage | undefined {
  return useDamages().find(({ id }) => id === damageId);
}

/** Omits the photos that have been deleted. */
export function useDamagePhotos(vehicleId: string, photoIds: string[]): Photo[] {
  const photosById = indexById(usePhotos(vehicleId));
  return photoIds.flatMap((id) => photosById.get(id) ?? []);
}

export function canEditDamage(damage: VehicleDamage, accountId: string): boolean {
  return canEditVehicle(damage.vehicle) || getAuthorId(damage, accountId) === accountId;
}
