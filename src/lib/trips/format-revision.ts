import type { TripHistoryRow } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import { findDifferences } from '@/lib/sync/record-description';

import { describeTrip, type TripDetails } from './describe-trip';

type TripRevision = TripDetails &
  Pick<TripHistoryRow, 'originalId' | 'isCancellation' | 'revisionReason'>;

export function formatRevisionKind(
  { isCancellation, originalId }: TripRevision,
  { t }: Locale,
): string {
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

function formatChanges(previous: TripRevision, trip: TripRevision, locale: Locale): string[] {
  return findDifferences([describeTrip(previous, locale), describeTrip(trip, locale)]).map(
    ({ label, values }) => `${label}: ${values.map((value) => value ?? '–').join(' → ')}`,
  );
}

/** Returns the changed values and the reason. */
export function formatRevisionDetails(
  previous: TripRevision | undefined,
  trip: TripRevision,
  locale: Locale,
): string[] {
  const changes = previous ? formatChanges(previous, trip, locale) : [];
  if (!trip.revisionReason) return changes;
  return [...changes, `${locale.t('trips.fields.revisionReason')}: ${trip.revisionReason}`];
}
