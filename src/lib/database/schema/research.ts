import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SyncedResearch } from '@/lib/api/generated';

import { recordColumns } from '../record-columns';

export const researchRecords = sqliteTable(
  'research',
  {
    ...recordColumns,
    vehicleId: text(),
    kind: text().$type<SyncedResearch['kind']>().notNull(),
    status: text().$type<SyncedResearch['status']>().notNull(),
    input: text().notNull(),
    result: text({ mode: 'json' }).$type<SyncedResearch['result']>(),
    errorCode: text().$type<SyncedResearch['errorCode']>(),
    creditsSpent: integer().notNull(),
  },
  (table) => [index('research_created').on(table.createdAt)],
);
