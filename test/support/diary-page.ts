import type { Page } from '@playwright/test';

import type { RecordValues } from '@/lib/sync/record-types';

import { createAccount } from './dev-api';
import {
  buildDiaryEntry,
  buildMaintenanceItem,
  type EntryOverrides,
  type ItemOverrides,
} from './diary-records';
import { openApp } from './playwright';
import { seedRecords, seedVehicle } from './seed-records';

interface VehicleContents {
  vehicle?: Partial<RecordValues<'vehicle'>>;
  entries?: EntryOverrides[];
  items?: ItemOverrides[];
  /** The device's clock starts at this time. */
  now?: string;
}

/** Creates an account with one vehicle, by default at 84,000 km, and opens one of its tabs. */
export async function openSeededVehicle(
  page: Page,
  tab: 'profile' | 'diary' | 'maintenance',
  { vehicle, entries = [], items = [], now = '2027-01-09T12:00:00+01:00' }: VehicleContents = {},
) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, { mileageKm: 84_000, ...vehicle });
  await seedRecords(
    credentials,
    'diaryEntry',
    entries.map((entry) => buildDiaryEntry(vehicleId, entry)),
  );
  await seedRecords(
    credentials,
    'maintenanceItem',
    items.map((item) => buildMaintenanceItem(vehicleId, item)),
  );
  const path = `/vehicles/${vehicleId}?tab=${tab}`;
  await page.clock.setSystemTime(now);
  await openApp(page, path, credentials);
  await page.getByRole('tab', { selected: true }).last().waitFor();
  return { credentials, vehicleId, path };
}
