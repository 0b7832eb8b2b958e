import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsOnline } from '@/lib/connectivity';
import type { ParkingSpot } from '@/lib/database/schema/parking';
import { useLocale } from '@/lib/i18n/use-locale';
import { closeFindScreen } from '@/lib/parking/navigation';
import { getSpotCoordinates } from '@/lib/parking/spots';
import { useCurrentLocation } from '@/lib/parking/use-location';
import { useSpotReplacement } from '@/lib/parking/use-spots';

import { GuidancePanel } from './guidance-panel';
import { LocationNotice } from './location-notice';
import { MapPanel } from './map-panel';
import { ParkingIllustration } from './parking-illustration';
import { ParkingScreen } from './parking-screen';
import { SaveSpotButtons } from './save-spot-buttons';
import { SpotCard } from './spot-card';

const DOUBLE_TAP_TIMEOUT_MS = 400;

export function FindScreen({ spot }: { spot: ParkingSpot }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { fix } = useCurrentLocation();
  const replacement = useSpotReplacement(spot.vehicleId);
  const coordinates = getSpotCoordinates(spot);

  // "Found it" appears at the position of "Find", so a double tap would delete the spot.
  const [canDelete, setCanDelete] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanDelete(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function renderPanel() {
    if (coordinates && isOnline) return <MapPanel fix={fix} spot={coordinates} />;
    if (coordinates) return <GuidancePanel destination={coordinates} />;
    return (
      <ParkingIllustration
        vehicleId={spot.vehicleId}
        title={spot.note}
        description={t('parking.noteOnly.saved')}
      />
    );
  }

  return (
    <ParkingScreen
      headerAction={<IconButton icon={X} label={t('common.back')} onPress={closeFindScreen} />}
      panel={renderPanel()}
      buttons={
        <>
          <SaveSpotButtons vehicleId={spot.vehicleId} hasSpot />
          <Button
            label={t('parking.found')}
            grow
            disabled={!canDelete}
            onPress={() => replacement.mutate(null)}
          />
        </>
      }
    >
      {coordinates && isOnline && <GuidancePanel destination={coordinates} compact />}
      {coordinates && <LocationNotice />}
      <SpotCard spot={spot} />
    </ParkingScreen>
  );
}
