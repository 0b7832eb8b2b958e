import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ConflictCard } from '@/components/sync/conflict-card';
import { OfflineRecordsSection } from '@/components/sync/offline-records-section';
import { QueuedChangesSection } from '@/components/sync/queued-changes-section';
import { RejectionCard } from '@/components/sync/rejection-card';
import { SyncSummary } from '@/components/sync/sync-summary';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useIsOnline } from '@/lib/connectivity';
import { useLocale } from '@/lib/i18n/use-locale';
import { useConflicts } from '@/lib/sync/conflicts';
import { useRejectionGroups } from '@/lib/sync/rejections';
import { requestSync, useSyncStore } from '@/lib/sync/sync-store';

export default function SyncScreen() {
  const { t } = useLocale();
  const conflicts = useConflicts();
  const rejectionGroups = useRejectionGroups();
  const isOnline = useIsOnline();
  const isRunning = useSyncStore((state) => state.isRunning);
  const syncButton = (
    <Button
      label={t('sync.syncNow')}
      icon={RefreshCw}
      disabled={!isOnline}
      loading={isRunning}
      onPress={requestSync}
    />
  );
  return (
    <Screen title={t('sync.title')} footer={syncButton}>
      <Column gap="xl">
        <SyncSummary />
        {conflicts.length > 0 && (
          <Section title={t('sync.conflict.title')}>
            {conflicts.map((conflict) => (
              <ConflictCard key={conflict.id} conflict={conflict} />
            ))}
          </Section>
        )}
        {rejectionGroups.length > 0 && (
          <Section title={t('sync.rejection.title')}>
            {rejectionGroups.map((group) => (
              <RejectionCard key={group.key} group={group} />
            ))}
          </Section>
        )}
        <QueuedChangesSection />
        <OfflineRecordsSection />
      </Column>
    </Screen>
  );
}
