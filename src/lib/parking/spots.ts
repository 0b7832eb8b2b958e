import { desc } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { type ParkingSpot, parkingSpots } from '@/lib/database/schema/parking';
import { runTransaction } from '@/lib/database/statements';
import { getIds } from '@/lib/ids';
import { createRecord, deleteRecords } from '@/lib/sync/records';
import type { Coordinates } from '@/services/location';

export type SpotValues = Pick<
  ParkingSpot,
  'latitude' | 'longitude' | 'isApproximate' | 'note' | 'savedAt'
>;

/** Newest first. The id breaks a tie, so that every device has the same order. */
export function readSpots(database: Database): ParkingSpot[] {
  return database
    .select()
    .from(parkingSpots)
    .orderBy(desc(parkingSpots.savedAt), parkingSpots.id)
    .all();
}

export function findSpot(spots: ParkingSpot[], vehicleId: string | null): ParkingSpot | null {
  return spots.find((spot) => spot.vehicleId === vehicleId) ?? null;
}

export function getSpotCoordinates({ latitude, longitude }: ParkingSpot): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/**
 * Returns the previous spot of vehicleId; null values only delete it. A new spot is a new record,
 * so another device's late deletion of the previous one cannot remove it.
 */
export function replaceSpot(
  database: Database,
  vehicleId: string | null,
  values: SpotValues | null,
): ParkingSpot | null {
  const previousSpots = readSpots(database).filter((spot) => spot.vehicleId === vehicleId);
  runTransaction(database, () => {
    deleteRecords(database, 'parkingSpot', getIds(previousSpots));
    if (!values) return;
    const { latitude, longitude, isApproximate, note, savedAt } = values;
    const spot = { vehicleId, latitude, longitude, isApproximate, note, savedAt };
    createRecord(database, 'parkingSpot', spot);
  });
  return previousSpots[0] ?? null;
}

/** Two devices can each save a spot for one vehicle before they sync. The later spot stays. */
export function deleteSupersededSpots(database: Database): void {
  const spots = readSpots(database);
  const supersededSpots = spots.filter((spot) => spot !== findSpot(spots, spot.vehicleId));
  if (supersededSpots.length > 0) deleteRecords(database, 'parkingSpot', getIds(supersededSpots));
}
