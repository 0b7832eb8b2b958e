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

/**
 * Equals isCurrentTrip, for a query of all trips. It lists the few outdated rows once, and reads no
 * column of the others, so an index can cover the query.
 */
export const hasCurrentRowId = sql`rowid not in (
  select rowid from ${trips}
  where ${trips.id} in (select ${trips.originalId} from ${trips} where ${isRevision})
  union all
  select rowid from ${trips} where ${isRevision} and not ${isCurrentTrip})`;
