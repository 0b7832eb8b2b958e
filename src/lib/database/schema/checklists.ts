import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Stays on the device. */
export const checklistEntries = sqliteTable(
  'checklist_entries',
  {
    checklistId: text().notNull(),
    itemId: text().notNull(),
    /** Null for a checklist without a vehicle. */
    vehicleId: text(),
    isChecked: integer({ mode: 'boolean' }).notNull(),
    note: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.checklistId, table.itemId] })],
);
