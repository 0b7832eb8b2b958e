import { useQuery } from '@tanstack/react-query';

import { listTripRevisions } from '@/lib/api/generated';
import { formatRevisionDetails, formatRevisionKind } from '@/lib/trips/format-revision';
import { QueryView } from '~/components/ui/query-view';
import { TextPair } from '~/components/ui/text-pair';
import { useLocale } from '~/lib/preferences';

export function TripHistory({ originalId }: { originalId: string }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const result = useQuery({
    queryKey: ['tripRevisions', originalId],
    queryFn: async () => (await listTripRevisions({ path: { trip_id: originalId } })).data.rows,
  });

  return (
    <QueryView result={result} skeletonHeights={[36]}>
      {(revisions) => (
        <ol aria-label={t('trips.history.title')} className="timeline">
          {revisions.map((revision, index) => (
            <li key={revision.id}>
              <TextPair
                title={formatRevisionKind(revision, locale)}
                subtitle={`${revision.authorName ?? t('fleet.formerDriver')} · ${formatDate(revision.createdAt, 'dateTime')}`}
              />
              {formatRevisionDetails(revisions[index - 1], revision, locale).map((detail) => (
                <p key={detail}>{detail}</p>
              ))}
            </li>
          ))}
        </ol>
      )}
    </QueryView>
  );
}
