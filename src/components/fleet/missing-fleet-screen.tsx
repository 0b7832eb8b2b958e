import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useFleet } from '@/lib/fleet/use-fleet';
import { useFleetQuery } from '@/lib/fleet/use-fleet-query';
import { useFleetSyncStatus } from '@/lib/fleet/use-fleet-sync-status';
import { useLocale } from '@/lib/i18n/use-locale';

/** For a fleet route whose data is not on this device, or not yet. */
export function MissingFleetScreen() {
  const { t } = useLocale();
  const fleet = useFleet();
  const { error, refetch } = useFleetQuery();
  const syncStatus = useFleetSyncStatus();
  if (fleet && syncStatus !== 'pending') return <NotFoundScreen />;
  return (
    <Screen title={t('fleet.title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton heights={[200, 104, 104, 140]} />
      )}
    </Screen>
  );
}
