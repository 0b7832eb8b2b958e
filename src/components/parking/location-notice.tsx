import LocateOff from 'lucide-react-native/icons/locate-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDistance } from '@/lib/parking/format';
import { useCurrentLocation } from '@/lib/parking/use-location';
import { useServices } from '@/services/services';

/** Explains a missing or unreliable position, and renders nothing otherwise. */
export function LocationNotice() {
  const locale = useLocale();
  const { t } = locale;
  const { openSystemSettings } = useServices();
  const { status, fix } = useCurrentLocation();
  if (status === 'good' || status === 'searching') return null;

  const isBlocked = status === 'denied' || status === 'disabled';
  const title = t(`parking.location.${status}.title`);
  const accuracyMeters = status === 'weak' ? fix?.accuracyMeters : null;
  return (
    <Notice
      status="warning"
      icon={isBlocked ? LocateOff : SatelliteDish}
      title={accuracyMeters ? `${title} · ±${formatDistance(accuracyMeters, locale)}` : title}
      message={t(`parking.location.${status}.message`)}
    >
      {isBlocked && (
        <Button
          label={t('parking.location.openSettings')}
          variant="secondary"
          compact
          onPress={openSystemSettings}
        />
      )}
    </Notice>
  );
}
