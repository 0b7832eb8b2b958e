import { EmptyState } from '~/components/ui/empty-state';
import { useLocale } from '~/lib/preferences';

export function NoCostsState() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="chart-column"
      title={t('fleetReports.costs.empty.title')}
      description={t('fleetReports.costs.empty.description')}
    />
  );
}
