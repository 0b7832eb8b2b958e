import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { vehicleScopedColumns } from '../record-columns';

export const recallRepairs = sqliteTable(
  'recall_repairs',
  { ...vehicleScopedColumns, campaignId: text().notNull() },
  (table) => [index('recall_repairs_vehicle').on(table.vehicleId)],
);
