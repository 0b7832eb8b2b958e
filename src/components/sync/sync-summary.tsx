import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePendingUploadCount } from '@/lib/photos/use-pending-upload-count';
import { useLastSyncedAt } from '@/lib/sync/use-last-synced-at';
import { useSyncStatus } from '@/lib/sync/use-sync-status';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { SyncDrawing } from './sync-drawing';

export function SyncSummary() {
  const { t, formatDate } = useLocale();
  const syncStatus = useSyncStatus();
  const lastSyncedAt = useLastSyncedAt();
  const uploadCount = usePendingUploadCount();
  const isSynced = syncStatus === 'synced';
  return (
    <Column gap="md">
      <View style={styles.card}>
        <Backdrop
          color={isSynced ? artworkColors.greenBackdrop : artworkColors.blueBackdrop}
          horizon={0.86}
        />
        <Column gap="lg" style={styles.content}>
          <Column gap="xs">
            <Text role="heading" aria-live="polite" variant="title" tone="onArtwork">
              {t(`sync.status.${syncStatus}`)}
            </Text>
            <Text variant="small" tone="onArtwork">
              {lastSyncedAt
                ? t('sync.lastSynced', { time: formatDate(lastSyncedAt, 'dateTime') })
                : t('sync.neverSynced')}
            </Text>
          </Column>
          <SyncDrawing syncStatus={syncStatus} />
        </Column>
      </View>
      <Text>
        {isSynced && uploadCount > 0
          ? t('sync.pendingUploads', { count: uploadCount })
          : t(`sync.explanation.${syncStatus}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.base },
  content: { padding: spacing.lg },
});
