import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PhotoKind } from '@/lib/api/generated';

import { vehicleScopedColumns } from '../record-columns';

export const photos = sqliteTable(
  'photos',
  {
    ...vehicleScopedColumns,
    kind: text().$type<PhotoKind>().notNull(),
    isUploaded: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('photos_vehicle').on(table.vehicleId)],
);
