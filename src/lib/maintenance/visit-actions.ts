import { randomUUID } from 'expo-crypto';

import type { Database } from '@/lib/database/database';
import type { MaintenanceItem, WorkshopVisit } from '@/lib/database/schema/maintenance';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { EntryDraft } from '@/lib/diary/entry-draft';
import { getIds } from '@/lib/ids';
import { createRecord, createRecords, deleteRecords, updateRecord } from '@/lib/sync/records';

import type { BookedVisit } from './plan';
import { readItem } from './queries';
import { calculateNextDueLimits, deriveNextItemId, hasInterval } from './recurrence';

const OPEN_STATE = { status: 'open', visitId: null } as const;

interface Booking extends Pick<WorkshopVisit, 'vehicleId' | 'plannedDate' | 'workshopName'> {
  items: MaintenanceItem[];
}

export interface Completion {
  date: CalendarDate;
  mileageKm: number | null;
  items: MaintenanceItem[];
}

export interface FinishedVisit {
  doneItems: MaintenanceItem[];
  /** The successors of the recurring items. */
  nextItems: MaintenanceItem[];
  diaryDraft: EntryDraft;
}

function unbookItems(database: Database, booked: BookedVisit, keptItems: MaintenanceItem[]): void {
  const keptIds = getIds(keptItems);
  for (const item of booked.items) {
    if (!keptIds.includes(item.id)) updateRecord(database, 'maintenanceItem', item, OPEN_STATE);
  }
}

/** Books a new visit, or changes booked. */
export function bookVisit(
  database: Database,
  { items, ...values }: Booking,
  booked?: BookedVisit,
): void {
  const visitId = booked?.visit.id ?? randomUUID();
  if (booked) {
    updateRecord(database, 'workshopVisit', booked.visit, values);
    unbookItems(database, booked, items);
  } else {
    createRecord(database, 'workshopVisit', { ...values, id: visitId, status: 'booked' });
  }
  for (const item of items) {
    updateRecord(database, 'maintenanceItem', item, { status: 'planned', visitId });
  }
}

export function cancelVisit(database: Database, booked: BookedVisit): void {
  unbookItems(database, booked, []);
  deleteRecords(database, 'workshopVisit', [booked.visit.id]);
}

/** The items of booked that were not done become open again. */
export function finishVisit(
  database: Database,
  completion: Completion,
  booked?: BookedVisit,
): FinishedVisit {
  const { date, mileageKm, items } = completion;
  if (booked) {
    updateRecord(database, 'workshopVisit', booked.visit, { status: 'done' });
    unbookItems(database, booked, items);
  }
  const doneState = { status: 'done', completedDate: date, completedKm: mileageKm } as const;
  for (const item of items) updateRecord(database, 'maintenanceItem', item, doneState);

  const nextItems = items.filter(hasInterval).map((item) => ({
    ...item,
    ...OPEN_STATE,
    ...calculateNextDueLimits(item, { date, mileageKm: mileageKm ?? 0 }),
    id: deriveNextItemId(item.id),
  }));
  createRecords(database, 'maintenanceItem', nextItems);
  return { doneItems: items, nextItems, diaryDraft: buildDiaryDraft(completion, booked) };
}

/**
 * Replaces a done item and its unfinished successor with an open copy. The copy has a new id,
 * because the server never accepts the id of the deleted successor again.
 */
export function reopenItem(database: Database, item: MaintenanceItem): void {
  const successor = readItem(database, deriveNextItemId(item.id));
  const replacedItems = successor && successor.status !== 'done' ? [item, successor] : [item];
  deleteRecords(database, 'maintenanceItem', getIds(replacedItems));
  createRecord(database, 'maintenanceItem', {
    ...item,
    ...OPEN_STATE,
    id: randomUUID(),
    completedDate: null,
    completedKm: null,
  });
}

function buildDiaryDraft({ date, mileageKm, items }: Completion, booked?: BookedVisit): EntryDraft {
  const titles = items.map((item) => item.title).join(', ');
  return {
    category: items.every((item) => item.template === 'tyres') ? 'tyres' : 'service',
    date,
    mileageKm,
    note: [titles, booked?.visit.workshopName].filter(Boolean).join('\n'),
  };
}
