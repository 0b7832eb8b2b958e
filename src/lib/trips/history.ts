import { getAuthorId, type GetPersonName } from '@/lib/fleet/people';
import type { Locale } from '@/lib/i18n/locale';

import { formatRevisionDetails, formatRevisionKind } from './format-revision';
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

export function buildHistory(
  { revisions }: LogEntry,
  { locale, accountId, getName }: HistoryContext,
): HistoryItem[] {
  return revisions.map((trip, index) => ({
    id: trip.id,
    title: formatRevisionKind(trip, locale),
    attribution: `${getName(getAuthorId(trip, accountId))} · ${locale.formatDate(trip.createdAt, 'dateTime')}`,
    details: formatRevisionDetails(revisions[index - 1], trip, locale),
  }));
}
