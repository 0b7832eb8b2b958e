import type { TripRow } from '@/lib/api/generated';
import { describeTrip } from '@/lib/trips/describe-trip';
import { formatGap } from '@/lib/trips/format-revision';
import { Dialog } from '~/components/ui/dialog';
import { FactList } from '~/components/ui/fact-list';
import { LateRecordNotice } from '~/components/ui/late-record-notice';
import { Notice } from '~/components/ui/notice';
import { VehicleHeading } from '~/components/vehicles/vehicle-heading';
import { useLocale } from '~/lib/preferences';

import { TripHistory } from './trip-history';

export function TripDialog({ trip, onClose }: { trip: TripRow; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const { title, fields } = describeTrip(trip, locale);
  const driver = {
    label: t('trips.fields.driver'),
    value: trip.driverName ?? t('fleet.formerDriver'),
  };

  return (
    <Dialog title={title} onClose={onClose}>
      <VehicleHeading vehicle={trip.vehicle} />
      {trip.gapKm !== 0 && (
        <Notice status="warning" message={formatGap(trip.gapKm, locale).message} />
      )}
      <LateRecordNotice unassignedAt={trip.unassignedAt} />
      <FactList facts={[driver, ...fields]} />
      <h3>{t('trips.history.title')}</h3>
      <TripHistory originalId={trip.originalId ?? trip.id} />
    </Dialog>
  );
}
