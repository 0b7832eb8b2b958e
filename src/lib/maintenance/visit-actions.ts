import { randomUUID } from 'expo-crypto';

import type { Database } from '@/lib/database/database';
import type { MaintenanceItem, WorkshopVisit } from '@/lib/database/schema/maintenance';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { EntryDraft } from '@/lib/diary/entry-draft';
import { createRecord, createRecords, deleteRecords, updateRecord } from '@/lib/sync/records';

import type { BookedVisit } from './plan';
import { calculateNextDueLimits, deriveNextItemId, isRecurring } from './recurrence';

const OPEN_STATE = { status: 'open', visitId: null } as const;

interface Booking extends Pick<WorkshopVisit, 'vehicleId' | 'plannedDate' | 'workshopName'> {
  items: MaintenanceItem[];
}

interface Completion {
  date: CalendarDate;
  mileageKm: number | null;
  items: MaintenanceItem[];
}

export interface FinishedVisit {
  /** The successors of the recurring items. */
  nextItems: MaintenanceItem[];
  diaryDraft: EntryDraft;
}

function reopenItems(database: Database, booked: BookedVisit, keptItems: MaintenanceItem[]): void {
  const keptIds = keptItems.map((item) => item.id);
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
    reopenItems(database, booked, items);
  } else {
    createRecord(database, 'workshopVisit', { ...values, id: visitId, status: 'booked' });
  }
  for (const item of items) {
    updateRecord(database, 'maintenanceItem', item, { status: 'planned', visitId });
  }
}

export function cancelVisit(database: Database, booked: BookedVisit): void {
  reopenItems(database, booked, []);
  deleteRecords(database, 'workshopVisit', [booked.visit.id]);
}

/** Reopens the items of booked that were not done. */
export function finishVisit(
  database: Database,
  completion: Completion,
  booked?: BookedVisit,
): FinishedVisit {
  const { date, mileageKm, items } = completion;
  if (booked) {
    updateRecord(database, 'workshopVisit', booked.visit, { status: 'done' });
    reopenItems(database, booked, items);
  }
  const doneState = { status: 'done', completedDate: date, completedKm: mileageKm } as const;
  for (const item of items) updateRecord(database, 'maintenanceItem', item, doneState);

  const nextItems = items.filter(isRecurring).map((item) => ({
    ...item,
    ...OPEN_STATE,
    ...calculateNextDueLimits(item, { date, mileageKm: mileageKm ?? 0 }),
    id: deriveNextItemId(item.id),
  }));
  createRecords(database, 'maintenanceItem', nextItems);
  return { nextItems, diaryDraft: buildDiaryDraft(completion, booked) };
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
