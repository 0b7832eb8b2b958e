import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { LateRecordNotice } from '@/components/fleet/late-record-notice';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { Button } from '@/components/ui/button';
import { DetailScreen } from '@/components/ui/detail-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatGap } from '@/lib/trips/format-revision';
import { buildHistory } from '@/lib/trips/history';
import { getUnassignedAt } from '@/lib/trips/trip-log';
import { useHistoryContext, useTripLog } from '@/lib/trips/use-trips';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { CancelTripDialog } from './cancel-trip-dialog';
import { RevisionNote } from './revision-note';
import { TripCard } from './trip-card';
import { TripFacts } from './trip-facts';

export function TripDetailScreen({ vehicle, tripId }: { vehicle: Vehicle; tripId: string }) {
  const context = useHistoryContext();
  const { locale, getName } = context;
  const { t, formatDate } = locale;
  const [isCancelling, setIsCancelling] = useState(false);
  const entry = useTripLog(vehicle).find(({ id }) => id === tripId);
  if (!entry) return <MissingFleetScreen />;

  const { trip, gapKm } = entry;
  const receipt = trip.receivedAt
    ? t('trips.history.received', { time: formatDate(trip.receivedAt, 'dateTime') })
    : t('trips.history.notReceived');
  const summary = (
    <>
      <TripCard trip={trip} vehicle={vehicle} />
      {gapKm !== 0 && <Notice status="warning" message={formatGap(gapKm, locale).message} />}
      <LateRecordNotice unassignedAt={getUnassignedAt(entry)} />
      <TripFacts trip={trip} driverName={getName(trip.driverId)} />
    </>
  );
  const history = (
    <>
      <Section title={t('trips.history.title')}>
        {buildHistory(entry, context).map((item) => (
          <RevisionNote key={item.id} item={item} />
        ))}
      </Section>
      <Text variant="caption" tone="muted">{`${receipt} ${t('trips.disclaimer')}`}</Text>
    </>
  );

  return (
    <DetailScreen
      title={t('trips.trip')}
      primary={summary}
      secondary={history}
      actions={
        !trip.isCancellation && (
          <IconButton
            icon={Ban}
            label={t('trips.cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        )
      }
      footer={
        <Button
          label={t('trips.correct')}
          icon={Pencil}
          onPress={() =>
            router.navigate({
              pathname: '/fleet/trips/new',
              params: { vehicleId: vehicle.id, tripId },
            })
          }
        />
      }
    >
      {isCancelling && <CancelTripDialog entry={entry} onClose={() => setIsCancelling(false)} />}
    </DetailScreen>
  );
}
