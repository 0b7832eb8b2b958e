import { type Database, openAccountDatabase } from '@/lib/database/database';
import { createRecord, createRecords, deleteRecords } from '@/lib/sync/records';
import { readVehicles } from '@/lib/vehicles/use-vehicles';

import { buildMaintenancePlan } from './plan';
import { readItems, readVisits } from './queries';
import { bookVisit, cancelVisit, finishVisit, reopenItem } from './visit-actions';
import { buildMaintenanceItem } from '../../../test/support/diary-records';
import { createMemoryDatabaseFiles } from '../../../test/support/memory-database-files';

const CURRENT = { date: '2027-01-20', mileageKm: 57_000 };
const BOOKING = { vehicleId: 'golf', plannedDate: '2027-01-20', workshopName: 'Auto Huber' };

function readPlan(database: Database) {
  return buildMaintenancePlan(readItems(database, 'golf'), readVisits(database, 'golf'), CURRENT);
}

/** Books a recurring oil change and a single wiper replacement. */
async function createBookedVisit() {
  const database = await openAccountDatabase(createMemoryDatabaseFiles(), 'anna');
  createRecords(database, 'maintenanceItem', [
    buildMaintenanceItem('golf', { title: 'Oil change', dueKm: 60_000, intervalKm: 15_000 }),
    buildMaintenanceItem('golf', { title: 'Wipers', dueKm: 61_000 }),
  ]);
  bookVisit(database, { ...BOOKING, items: readPlan(database).proposedItems });
  return { database, booked: readPlan(database).bookedVisits[0]! };
}

it('moves the items of the proposed visit to the booked one', async () => {
  const { database } = await createBookedVisit();

  expect(readPlan(database)).toMatchObject({
    bookedVisits: [{ visit: BOOKING, items: [{ status: 'planned' }, { status: 'planned' }] }],
    proposedItems: [],
  });
});

it('reopens an item that is removed from the booking', async () => {
  const { database, booked } = await createBookedVisit();

  bookVisit(database, { ...BOOKING, items: booked.items.slice(0, 1) }, booked);

  expect(readPlan(database).proposedItems).toMatchObject([{ title: 'Wipers', status: 'open' }]);
});

it('reopens the items of a cancelled visit', async () => {
  const { database, booked } = await createBookedVisit();

  cancelVisit(database, booked);

  expect(readPlan(database).proposedItems).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

it('proposes the items of a visit that another device has deleted', async () => {
  const { database, booked } = await createBookedVisit();

  deleteRecords(database, 'workshopVisit', [booked.visit.id]);

  expect(readPlan(database).proposedItems).toHaveLength(2);
});

it('schedules only the recurring item of a finished visit again', async () => {
  const { database, booked } = await createBookedVisit();

  finishVisit(database, { ...CURRENT, items: booked.items }, booked);

  expect(readPlan(database)).toMatchObject({
    unfinishedItems: [{ title: 'Oil change', status: 'open', dueKm: 72_000, completedKm: null }],
    doneItems: [{ completedKm: 57_000 }, { completedKm: 57_000 }],
  });
});

it("raises the vehicle's mileage to that of a finished visit", async () => {
  const { database, booked } = await createBookedVisit();
  const golf = { id: 'golf', make: 'VW', model: 'Golf', year: 2019, isSold: false };
  createRecord(database, 'vehicle', { ...golf, mileageKm: 56_000 });

  finishVisit(database, { ...CURRENT, items: booked.items }, booked);

  expect(readVehicles(database)).toMatchObject([{ highestMileageKm: 57_000 }]);
});

it('reopens an item that was not done during the visit', async () => {
  const { database, booked } = await createBookedVisit();

  finishVisit(database, { ...CURRENT, items: booked.items.slice(1) }, booked);

  expect(readPlan(database).proposedItems).toMatchObject([{ status: 'open', dueKm: 60_000 }]);
});

it('drafts a diary entry that names the work and the workshop', async () => {
  const { database, booked } = await createBookedVisit();

  const { diaryDraft } = finishVisit(database, { ...CURRENT, items: booked.items }, booked);

  expect(diaryDraft).toEqual({
    ...CURRENT,
    category: 'service',
    note: 'Oil change, Wipers\nAuto Huber',
  });
});

it('replaces the successor of a reopened item', async () => {
  const { database, booked } = await createBookedVisit();
  finishVisit(database, { ...CURRENT, items: booked.items }, booked);

  reopenItem(database, readPlan(database).doneItems[0]!);

  expect(readPlan(database)).toMatchObject({
    proposedItems: [{ title: 'Oil change', status: 'open', dueKm: 60_000, completedKm: null }],
    laterItems: [],
    doneItems: [{ title: 'Wipers' }],
  });
});

it('keeps the successor of a reopened item if it is done too', async () => {
  const { database, booked } = await createBookedVisit();
  finishVisit(database, { ...CURRENT, items: booked.items }, booked);
  const { proposedItems, doneItems } = readPlan(database);
  finishVisit(database, { date: '2028-01-20', mileageKm: 71_000, items: proposedItems });

  reopenItem(database, doneItems[0]!);

  expect(readPlan(database).doneItems).toMatchObject([
    { completedKm: 71_000 },
    { title: 'Wipers' },
  ]);
});
