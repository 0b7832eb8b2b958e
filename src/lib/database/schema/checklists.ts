import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChecklistKind } from '@/lib/api/generated';

import { recordColumns } from '../record-columns';

export const checklistEntries = sqliteTable('checklist_entries', {
  ...recordColumns,
  kind: text().$type<ChecklistKind>().notNull(),
  /** Null for a checklist without a vehicle. */
  vehicleId: text(),
  itemId: text().notNull(),
  isChecked: integer({ mode: 'boolean' }).notNull(),
  note: text().notNull(),
});

export type ChecklistEntryRow = typeof checklistEntries.$inferSelect;
