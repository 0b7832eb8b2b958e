import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DiaryCategory, FuelUnit } from '@/lib/api/generated';

import { driverWritableColumns } from '../record-columns';

export const diaryEntries = sqliteTable(
  'diary_entries',
  {
    ...driverWritableColumns,
    category: text().$type<DiaryCategory>().notNull(),
    date: text().notNull(),
    /** Negative for a refund. */
    amountCents: integer().notNull(),
    currency: text().$type<'EUR'>().notNull(),
    mileageKm: integer(),
    note: text().notNull(),
    /** Null for an entry that does not count toward consumption. */
    fuelUnit: text().$type<FuelUnit>(),
    fuelQuantity: real(),
    isFullFillUp: integer({ mode: 'boolean' }).notNull(),
    isPreviousFillUpMissed: integer({ mode: 'boolean' }).notNull(),
    /** Shared by the entries of one import; null for an entry that was not imported. */
    importId: text(),
    importFileName: text(),
    /** The duplicate key at the time of the import, which later edits do not change. */
    importKey: text(),
  },
  (table) => [
    // These two cover the cost history's queries, which then read no table row.
    index('diary_entries_date').on(
      table.vehicleId,
      table.date,
      table.mileageKm,
      table.category,
      table.amountCents,
    ),
    index('diary_entries_fill_ups').on(
      table.vehicleId,
      table.fuelUnit,
      table.date,
      table.mileageKm,
      table.createdAt,
      table.id,
      table.fuelQuantity,
      table.isFullFillUp,
      table.isPreviousFillUpMissed,
    ),
    index('diary_entries_mileage').on(table.vehicleId, table.mileageKm),
  ],
);

export type DiaryEntry = typeof diaryEntries.$inferSelect;
