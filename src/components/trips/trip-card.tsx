import { StyleSheet } from 'react-native';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { NumberPlate } from '@/components/artwork/number-plate';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Trip } from '@/lib/database/schema/fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { getDistanceKm } from '@/lib/trips/describe-trip';
import { formatRevisionKind } from '@/lib/trips/format-revision';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function TripCard({ trip, vehicle }: { trip: Trip; vehicle: Vehicle }) {
  const locale = useLocale();
  return (
    <ArtworkCard artwork={getVehicleArtwork(vehicle)}>
      <Row justify="space-between" wrap>
        <Text variant="label" tone="onArtwork">
          {locale.formatDate(trip.date, 'longDate')}
        </Text>
        {vehicle.plate === null ? (
          <Text variant="label" tone="onArtwork">
            {getVehicleName(vehicle)}
          </Text>
        ) : (
          <NumberPlate plate={vehicle.plate} />
        )}
      </Row>
      <Row justify="space-between" wrap>
        <Text
          variant="figureLarge"
          tone="onArtwork"
          style={trip.isCancellation && styles.cancelled}
        >
          {locale.formatMileage(getDistanceKm(trip))}
        </Text>
        {trip.originalId !== null && (
          <Badge
            status={trip.isCancellation ? 'danger' : 'info'}
            label={formatRevisionKind(trip, locale)}
          />
        )}
      </Row>
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
