import { isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { trips } from '@/lib/database/schema/fleet';

const later = alias(trips, 'later');

/** Whether the trips row counts toward totals: the last revision, unless it is a cancellation. */
export const isCurrentTrip = sql`(not ${trips.isCancellation} and not exists (
  select 1 from ${trips} as ${later}
  where ${later.originalId} = coalesce(${trips.originalId}, ${trips.id})
    and ${later.revision} > ${trips.revision}))`;

const isRevision = isNotNull(trips.originalId);

/** Negates isCurrentTrip, for a query of all trips. It reads only the few revised ones. */
export const hasOutdatedRowId = sql`rowid in (
  select rowid from ${trips}
  where ${trips.id} in (select ${trips.originalId} from ${trips} where ${isRevision})
  union all
  select rowid from ${trips} where ${isRevision} and not ${isCurrentTrip})`;
