import { useIsOnline } from '@/lib/connectivity';
import type { ParkingSpot } from '@/lib/database/schema/parking';
import { useLocale } from '@/lib/i18n/use-locale';
import { getSpotCoordinates } from '@/lib/parking/spots';
import { useCurrentLocation } from '@/lib/parking/use-location';

import { MapPanel } from './map-panel';
import { ParkingIllustration } from './parking-illustration';

interface OverviewPanelProps {
  spot: ParkingSpot | null;
  vehicleId: string | null;
}

/** The map, or the reason why there is none. */
export function OverviewPanel({ spot, vehicleId }: OverviewPanelProps) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { status, fix } = useCurrentLocation();
  const coordinates = spot && getSpotCoordinates(spot);
  if (isOnline && (fix || coordinates)) return <MapPanel fix={fix} spot={coordinates} />;

  const missingFixReason = status === 'searching' ? 'searching' : 'noteOnly';
  const reason = fix ? 'offline' : missingFixReason;
  return (
    <ParkingIllustration
      vehicleId={vehicleId}
      title={t(`parking.${reason}.title`)}
      description={t(`parking.${reason}.description`)}
    />
  );
}
