import type { AccessRole } from '@/lib/api/generated';
import type { Trip } from '@/lib/database/schema/fleet';
import { getMonth, includesMonth, type MonthRange } from '@/lib/dates/calendar-month';

export interface LogEntry {
  /** The id of the first revision. */
  id: string;
  /** The last revision. */
  trip: Trip;
  /** Oldest first. */
  revisions: Trip[];
  /** The distance from the end of the earlier trips to this start; negative for an overlap. */
  gapKm: number;
}

function groupRevisions(rows: Trip[]): LogEntry[] {
  const entries = new Map<string, LogEntry>();
  for (const trip of [...rows].sort((first, second) => first.revision - second.revision)) {
    const id = trip.originalId ?? trip.id;
    const revisions = [...(entries.get(id)?.revisions ?? []), trip];
    entries.set(id, { id, trip, revisions, gapKm: 0 });
  }
  return [...entries.values()];
}

function compareOdometer({ trip: first }: LogEntry, { trip: second }: LogEntry): number {
  return first.startKm - second.startKm || first.endKm - second.endKm;
}

function compareChronologically(first: LogEntry, second: LogEntry): number {
  if (first.trip.date === second.trip.date) return compareOdometer(first, second);
  return first.trip.date < second.trip.date ? -1 : 1;
}

function setGaps(entries: LogEntry[]): void {
  const currentEntries = entries.filter(({ trip }) => !trip.isCancellation).sort(compareOdometer);
  let highestKm = currentEntries[0]?.trip.startKm ?? 0;
  for (const entry of currentEntries) {
    const { startKm, endKm } = entry.trip;
    // A trip cannot overlap by more than its own distance.
    entry.gapKm = startKm - Math.min(highestKm, endKm);
    highestKm = Math.max(highestKm, endKm);
  }
}

/** Takes the rows of one vehicle, and returns its trips oldest first. */
export function buildTripLog(rows: Trip[], role: AccessRole): LogEntry[] {
  const entries = groupRevisions(rows);
  // A driver does not receive the trips of colleagues, which would look like gaps.
  if (role !== 'driver') setGaps(entries);
  return entries.sort(compareChronologically);
}

export function getUnassignedAt({ revisions }: LogEntry): string | null {
  return revisions.find(({ unassignedAt }) => unassignedAt)?.unassignedAt ?? null;
}

export function isFlagged(entry: LogEntry): boolean {
  return entry.gapKm !== 0 || getUnassignedAt(entry) !== null;
}

export function filterByMonths(entries: LogEntry[], range: MonthRange): LogEntry[] {
  return entries.filter(({ trip }) => includesMonth(range, getMonth(trip.date)));
}
