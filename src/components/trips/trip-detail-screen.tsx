import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { LateRecordNotice } from '@/components/fleet/late-record-notice';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { FactList } from '@/components/ui/fact-list';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import { formatModelAndPlate } from '@/lib/fleet/fleet-vehicles';
import { describeTrip, getDistanceKm } from '@/lib/trips/describe-trip';
import { formatGap, formatRevisionKind } from '@/lib/trips/format-revision';
import { buildHistory } from '@/lib/trips/history';
import { useTripLog } from '@/lib/trips/queries';
import { getUnassignedAt } from '@/lib/trips/trip-log';
import { useHistoryContext } from '@/lib/trips/use-share-trip-log';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { CancelTripDialog } from './cancel-trip-dialog';
import { RevisionNote } from './revision-note';

export function TripDetailScreen({ vehicle, tripId }: { vehicle: Vehicle; tripId: string }) {
  const context = useHistoryContext();
  const { locale, getName } = context;
  const { t, formatMileage, formatDate } = locale;
  const [isCancelling, setIsCancelling] = useState(false);
  const entry = useTripLog(vehicle).find(({ id }) => id === tripId);
  if (!entry) return <MissingFleetScreen />;

  const { trip, gapKm } = entry;
  const facts = [
    { label: t('trips.fields.driver'), value: getName(trip.driverId) },
    ...describeTrip(trip, locale).fields,
    {
      label: t('trips.fields.receivedAt'),
      value: trip.receivedAt
        ? formatDate(trip.receivedAt, 'dateTime')
        : t('diary.syncStates.local'),
    },
  ];
  const summary = (
    <>
      <Column>
        <Text variant="small" tone="muted">
          {formatModelAndPlate(vehicle)}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="figureLarge">{formatMileage(getDistanceKm(trip))}</Text>
          {trip.originalId !== null && (
            <Badge
              size="large"
              status={trip.isCancellation ? 'danger' : 'info'}
              label={formatRevisionKind(trip, locale)}
            />
          )}
        </Row>
      </Column>
      {gapKm !== 0 && <Notice status="warning" message={formatGap(gapKm, locale).message} />}
      <LateRecordNotice unassignedAt={getUnassignedAt(entry)} />
      <FactList facts={facts} bordered />
    </>
  );
  const history = (
    <>
      <Section title={t('trips.history.title')}>
        {buildHistory(entry, context).map((item) => (
          <RevisionNote key={item.id} item={item} />
        ))}
      </Section>
      <Notice message={t('trips.disclaimer')} />
    </>
  );

  return (
    <Screen
      title={t('trips.trip')}
      width="wide"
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
            router.push({ pathname: '/fleet/trips/new', params: { vehicleId: vehicle.id, tripId } })
          }
        />
      }
    >
      <SplitLayout primary={summary} secondary={history} />
      {isCancelling && <CancelTripDialog entry={entry} onClose={() => setIsCancelling(false)} />}
    </Screen>
  );
}
