import type { Trip } from '@/lib/database/schema/fleet';
import { getAuthorId, type GetPersonName } from '@/lib/fleet/people';
import type { Locale } from '@/lib/i18n/locale';
import { findDifferences } from '@/lib/sync/record-description';

import { describeTrip } from './describe-trip';
import type { LogEntry } from './trip-log';

export interface HistoryItem {
  id: string;
  title: string;
  /** Who wrote the revision, and when. */
  attribution: string;
  /** The changed values and the reason. */
  details: string[];
}

export interface HistoryContext {
  locale: Locale;
  accountId: string;
  getName: GetPersonName;
}

export function formatRevisionKind({ isCancellation, originalId }: Trip, { t }: Locale): string {
  if (isCancellation) return t('trips.flags.cancelled');
  return t(originalId ? 'trips.flags.corrected' : 'trips.history.logged');
}

export function formatGap(gapKm: number, { t, formatMileage }: Locale) {
  const kind = gapKm > 0 ? 'gap' : 'overlap';
  const distance = formatMileage(Math.abs(gapKm));
  return {
    label: t(`trips.flags.${kind}`, { distance }),
    message: t(`trips.flags.${kind}Detail`, { distance }),
  };
}

function formatChanges(previous: Trip, trip: Trip, locale: Locale): string[] {
  return findDifferences([describeTrip(previous, locale), describeTrip(trip, locale)]).map(
    ({ label, values }) => `${label}: ${values.map((value) => value ?? '–').join(' → ')}`,
  );
}

export function buildHistory(
  { revisions }: LogEntry,
  { locale, accountId, getName }: HistoryContext,
): HistoryItem[] {
  return revisions.map((trip, index) => {
    const previous = revisions[index - 1];
    const details = previous ? formatChanges(previous, trip, locale) : [];
    if (trip.revisionReason)
      details.push(`${locale.t('trips.fields.revisionReason')}: ${trip.revisionReason}`);
    return {
      id: trip.id,
      title: formatRevisionKind(trip, locale),
      attribution: `${getName(getAuthorId(trip, accountId))} · ${locale.formatDate(trip.createdAt, 'dateTime')}`,
      details,
    };
  });
}
