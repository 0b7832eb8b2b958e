import { Badge } from '@/components/ui/badge';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';
import { useLatestQueuedChanges, useSyncCounts } from '@/lib/sync/use-sync-status';

import { ChangeList } from './change-list';

const MAX_ROW_COUNT = 100;

export function QueuedChangesSection() {
  const { t, formatNumber } = useLocale();
  const { queuedCount } = useSyncCounts();
  const changes = useLatestQueuedChanges(MAX_ROW_COUNT);
  if (queuedCount === 0) return null;

  return (
    <Section
      title={t('sync.queued')}
      accessory={<Badge label={formatNumber(queuedCount)} />}
      gap="xs"
    >
      <ChangeList changes={changes} />
    </Section>
  );
}
