import type { EntryContent } from '@/lib/diary/entry-content';
import type { RecordValues } from '@/lib/sync/record-types';

export type EntryOverrides = Partial<RecordValues<'diaryEntry'>>;
export type ItemOverrides = Partial<RecordValues<'maintenanceItem'>>;

export function buildDiaryEntry(
  vehicleId: string,
  overrides: EntryOverrides,
): RecordValues<'diaryEntry'> {
  return {
    vehicleId,
    category: 'repair',
    date: '2025-06-15',
    amountCents: 10_000,
    currency: 'EUR',
    note: '',
    isFullFillUp: false,
    isPreviousFillUpMissed: false,
    ...overrides,
  };
}

export function buildEntryContent(overrides: Partial<EntryContent>): EntryContent {
  return {
    ...buildDiaryEntry('', {}),
    mileageKm: null,
    fuelUnit: null,
    fuelQuantity: null,
    ...overrides,
  };
}

export function buildFullFillUp(
  date: string,
  mileageKm: number,
  fuelQuantity: number,
): EntryOverrides {
  return { category: 'fuel', date, mileageKm, fuelUnit: 'litre', fuelQuantity, isFullFillUp: true };
}

export function buildMaintenanceItem(
  vehicleId: string,
  overrides: ItemOverrides,
): RecordValues<'maintenanceItem'> {
  return { vehicleId, title: 'Oil change', hasFixedSchedule: false, status: 'open', ...overrides };
}
