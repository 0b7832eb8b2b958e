import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccessRole, RecordsByType, RejectionReason } from '@/lib/api/generated';

import type { RecordMetadata } from '../record-columns';

/** Holds exactly one row. */
export const installation = sqliteTable('installation', {
  id: text().primaryKey(),
  accountId: text().notNull(),
  /** Changes when the server's database is restored from a backup. Null before the first sync. */
  epoch: text(),
  lastChangeNumber: integer().notNull(),
  lastSyncedAt: text(),
});

/** One row for each accessible vehicle, and one for the account's own records. */
export const cursors = sqliteTable('cursors', {
  spaceId: text().primaryKey(),
  role: text().$type<AccessRole>().notNull(),
  version: integer().notNull(),
  serverMileageKm: integer(),
});

const recordKeyColumns = {
  type: text().$type<keyof RecordsByType>().notNull(),
  recordId: text().notNull(),
  /** Null for a user-scoped record. */
  vehicleId: text(),
};

/** The push queue: the latest unconfirmed change of each record. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    ...recordKeyColumns,
    changeNumber: integer().notNull(),
    /** Null for a deletion. */
    localRecord: text({ mode: 'json' }).$type<RecordMetadata>(),
    /** What discarding the change restores; null if the server has no such record. */
    serverRecord: text({ mode: 'json' }).$type<RecordMetadata>(),
    rejectionReason: text().$type<RejectionReason>(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.recordId] }),
    index('pending_changes_queue').on(table.rejectionReason, table.changeNumber),
  ],
);

export const conflicts = sqliteTable(
  'conflicts',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    ...recordKeyColumns,
    losingRecord: text({ mode: 'json' }).$type<RecordMetadata>().notNull(),
    losingSide: text({ enum: ['local', 'remote'] }).notNull(),
  },
  (table) => [index('conflicts_record').on(table.type, table.recordId)],
);
