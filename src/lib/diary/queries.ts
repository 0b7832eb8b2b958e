import {
  and,
  asc,
  between,
  desc,
  eq,
  gt,
  isNotNull,
  lt,
  lte,
  max,
  min,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { DiaryCategory, FuelUnit } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { diaryEntries as entries, type DiaryEntry } from '@/lib/database/schema/diary';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getDateBounds, type MonthRange } from '@/lib/dates/calendar-month';

import type { FillUp } from './consumption';
import type { MonthlyCost } from './cost-summary';
import type { KnownReadings } from './mileage-plausibility';

type FillUpRow = [string, number | null, number | null, 0 | 1, 0 | 1];

const OLDEST_FIRST = [asc(entries.date), asc(entries.mileageKm), asc(entries.createdAt)];
const NEWEST_FIRST = [desc(entries.date), desc(entries.mileageKm), desc(entries.createdAt)];

export function readEntry(database: Database, entryId: string): DiaryEntry | undefined {
  return database.select().from(entries).where(eq(entries.id, entryId)).get();
}

export function readAllEntries(database: Database, vehicleId: string): DiaryEntry[] {
  return database
    .select()
    .from(entries)
    .where(eq(entries.vehicleId, vehicleId))
    .orderBy(...OLDEST_FIRST)
    .all();
}

export function readNewestEntries(
  database: Database,
  vehicleId: string,
  { range, category, limit }: { range: MonthRange; category?: DiaryCategory; limit: number },
): DiaryEntry[] {
  const { firstDate, lastDate } = getDateBounds(range);
  return database
    .select()
    .from(entries)
    .where(
      and(
        eq(entries.vehicleId, vehicleId),
        between(entries.date, firstDate, lastDate),
        category && eq(entries.category, category),
      ),
    )
    .orderBy(desc(entries.date), desc(entries.createdAt), desc(entries.mileageKm))
    .limit(limit)
    .all();
}

/** Returns the whole diary as sums, oldest month first. */
export function readMonthlyCosts(database: Database, vehicleId: string): MonthlyCost[] {
  const month = sql<string>`substr(${entries.date}, 1, 7)`;
  return database
    .select({
      month,
      category: entries.category,
      amountCents: sql<number>`sum(${entries.amountCents})`,
      minMileageKm: min(entries.mileageKm),
      maxMileageKm: max(entries.mileageKm),
    })
    .from(entries)
    .where(eq(entries.vehicleId, vehicleId))
    .groupBy(month, entries.category)
    .orderBy(month)
    .all();
}

function parseFillUpRow([id, mileageKm, fuelQuantity, isFull, isMissed]: FillUpRow): FillUp {
  return {
    id,
    mileageKm,
    fuelQuantity,
    isFullFillUp: isFull === 1,
    isPreviousFillUpMissed: isMissed === 1,
  };
}

/** Starts with the last full fill-up before range, at which the range's first interval begins. */
export function readFillUps(
  database: Database,
  vehicleId: string,
  unit: FuelUnit,
  range: MonthRange,
): FillUp[] {
  const { id, date, mileageKm, fuelQuantity, isFullFillUp, isPreviousFillUpMissed } = entries;
  const { firstDate, lastDate } = getDateBounds(range);
  const isFillUp = and(eq(entries.vehicleId, vehicleId), eq(entries.fuelUnit, unit));
  const isEarlierFullFillUp = and(isFillUp, eq(isFullFillUp, true), lt(date, firstDate));
  const start = readFirstReading(database, isEarlierFullFillUp, NEWEST_FIRST);
  const query = database
    .select({ id, mileageKm, fuelQuantity, isFullFillUp, isPreviousFillUpMissed })
    .from(entries)
    .where(and(isFillUp, between(date, start?.date ?? firstDate, lastDate)))
    .orderBy(...OLDEST_FIRST);
  // For thousands of rows, the generic row mapping of all() takes longer than the query.
  return database.values<FillUpRow>(query).map(parseFillUpRow);
}

export function readAdjacentReadings(
  database: Database,
  { vehicleId, date, id = '' }: { vehicleId: string; date: CalendarDate; id?: string },
): KnownReadings {
  const isOtherEntry = and(eq(entries.vehicleId, vehicleId), ne(entries.id, id));
  return {
    previous: readFirstReading(database, and(isOtherEntry, lte(entries.date, date)), NEWEST_FIRST),
    next: readFirstReading(database, and(isOtherEntry, gt(entries.date, date)), OLDEST_FIRST),
  };
}

function readFirstReading(database: Database, condition: SQL | undefined, order: SQL[]) {
  return database
    .select({ date: entries.date, mileageKm: sql<number>`${entries.mileageKm}` })
    .from(entries)
    .where(and(condition, isNotNull(entries.mileageKm)))
    .orderBy(...order)
    .limit(1)
    .get();
}
