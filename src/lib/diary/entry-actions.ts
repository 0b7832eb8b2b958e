import type { Database } from '@/lib/database/database';
import type { DiaryEntry } from '@/lib/database/schema/diary';
import { getToday } from '@/lib/dates/calendar-date';
import { createRecord, updateRecord } from '@/lib/sync/records';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import type { EntryValues } from './entry-form';
import { revealEntry } from './filter-store';
import { findMileageWarning, type MileageWarning } from './mileage-plausibility';
import { readAdjacentReadings } from './queries';

interface EntryEdit {
  vehicle: Vehicle;
  /** Undefined for a new entry. */
  original: DiaryEntry | undefined;
  values: EntryValues;
}

/** original is the diary entry that the reading replaces. */
export function checkMileage(
  database: Database,
  vehicle: Vehicle,
  { date, mileageKm }: Pick<DiaryEntry, 'date' | 'mileageKm'>,
  original?: DiaryEntry,
): MileageWarning | null {
  const isConfirmedAlready = mileageKm === original?.mileageKm && date === original.date;
  if (mileageKm === null || isConfirmedAlready) return null;

  // The original reading is excluded, because it may be the typo that is being corrected.
  const isOriginalHighest = original?.mileageKm === vehicle.highestMileageKm;
  const currentKm = isOriginalHighest ? vehicle.mileageKm : vehicle.highestMileageKm;
  const adjacent = readAdjacentReadings(database, {
    vehicleId: vehicle.id,
    date,
    id: original?.id,
  });
  const highestKm = Math.max(
    currentKm ?? 0,
    adjacent.previous?.mileageKm ?? 0,
    adjacent.next?.mileageKm ?? 0,
  );
  const current = highestKm > 0 ? { date: getToday(), mileageKm: highestKm } : undefined;
  return findMileageWarning({ date, mileageKm }, { ...adjacent, current });
}

export function saveEntry(database: Database, { vehicle, original, values }: EntryEdit): void {
  const entry = { ...values, vehicleId: vehicle.id };
  if (original) updateRecord(database, 'diaryEntry', original, entry);
  else createRecord(database, 'diaryEntry', entry);
  revealEntry(entry);
}
