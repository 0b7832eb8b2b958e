import type { TripRow } from '@/lib/api/generated';
import { formatGap, formatRevisionKind } from '@/lib/trips/format-revision';
import { Badge } from '~/components/ui/badge';
import { useLocale } from '~/lib/preferences';

export function TripFlags({ trip }: { trip: TripRow }) {
  const locale = useLocale();
  return (
    <div className="wrap">
      {trip.gapKm !== 0 && <Badge label={formatGap(trip.gapKm, locale).label} status="warning" />}
      {trip.originalId && (
        <Badge
          label={formatRevisionKind(trip, locale)}
          status={trip.isCancellation ? 'danger' : 'neutral'}
        />
      )}
      {trip.unassignedAt && <Badge label={locale.t('fleet.late.badge')} status="warning" />}
    </div>
  );
}
