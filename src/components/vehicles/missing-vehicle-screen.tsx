import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useLocale } from '@/lib/i18n/use-locale';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

/** For a route whose vehicle is not on this device, or not yet. */
export function MissingVehicleScreen() {
  const { t } = useLocale();
  if (useFirstSyncStatus() !== 'pending') return <NotFoundScreen />;
  return (
    <Screen title={t('garage.vehicle')}>
      <Skeleton heights={[196, 56, 84, 160]} />
    </Screen>
  );
}
