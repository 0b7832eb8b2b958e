import { EmptyState } from '~/components/ui/empty-state';
import { useLocale } from '~/lib/preferences';

export function NoTripsState() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="route"
      title={t('dashboard.trips.empty')}
      description={t('dashboard.trips.emptyHint')}
    />
  );
}
