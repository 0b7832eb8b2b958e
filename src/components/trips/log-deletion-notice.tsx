import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { getMonthRange } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { useShareTripLog } from '@/lib/trips/use-share-trip-log';
import { useTripLog } from '@/lib/trips/use-trips';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

/** Offers the PDF before the log is deleted with its vehicle. */
export function LogDeletionNotice({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const share = useShareTripLog(vehicle, getMonthRange('allTime', useToday()));
  if (useTripLog(vehicle).length === 0) return null;
  return (
    <Notice status="warning" message={t('trips.deletedWithVehicle')}>
      <Button
        label={t('fleet.exportPdf')}
        variant="secondary"
        compact
        loading={share.isPending}
        onPress={() => share.mutate('pdf')}
      />
    </Notice>
  );
}
