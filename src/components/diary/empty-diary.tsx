import ChartColumn from 'lucide-react-native/icons/chart-column';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useFirstSyncStatus } from '@/lib/garage/use-first-sync-status';
import { useLocale } from '@/lib/i18n/use-locale';

export function EmptyDiary() {
  const { t } = useLocale();
  if (useFirstSyncStatus() === 'pending') return <Skeleton heights={[72, 160, 56, 56]} />;
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('diary.empty.title')}
      description={t('diary.empty.description')}
    />
  );
}
