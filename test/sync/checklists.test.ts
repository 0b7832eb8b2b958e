import { checklistEntries } from '@/lib/database/schema/checklists';
import { replaceRows } from '@/lib/database/statements';
import { deleteRecords } from '@/lib/sync/records';

import { createSyncedDevices } from './test-device';

it.each(['phone', 'tablet'] as const)(
  "removes only the vehicle's checklist entries from the phone after its deletion on the %s",
  async (deviceName) => {
    const { vehicleId, phone, tablet } = await createSyncedDevices();
    const entry = { itemId: 'horn', isChecked: true, note: '' };
    replaceRows(phone.database, checklistEntries, [
      { ...entry, checklistId: `inspection:${vehicleId}`, vehicleId },
      { ...entry, checklistId: 'inspection' },
    ]);

    deleteRecords({ phone, tablet }[deviceName].database, 'vehicle', [vehicleId]);
    await tablet.runSync();
    await phone.runSync();

    expect(phone.database.select().from(checklistEntries).all()).toMatchObject([
      { checklistId: 'inspection' },
    ]);
  },
);
