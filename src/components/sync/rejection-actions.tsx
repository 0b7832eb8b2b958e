import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Row } from '@/components/ui/row';
import { useLocale } from '@/lib/i18n/use-locale';
import { discardChanges, type RejectionGroup, retryChanges } from '@/lib/sync/rejections';
import { useSyncAction } from '@/lib/sync/use-sync-action';

export function RejectionActions({ group: { reason, changes } }: { group: RejectionGroup }) {
  const { t, formatNumber } = useLocale();
  const runAction = useSyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = changes.length;

  function handleRetry() {
    runAction((database) => retryChanges(database, changes), t('sync.rejection.retried'));
  }

  function handleDiscard() {
    setIsConfirming(false);
    runAction((database) => discardChanges(database, changes), t('sync.rejection.discarded'));
  }

  return (
    <Row align="stretch">
      {reason !== 'record_deleted' && (
        <Button label={t('common.retry')} variant="secondary" compact grow onPress={handleRetry} />
      )}
      <Button
        label={t('sync.rejection.discard')}
        variant="destructive"
        compact
        grow
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sync.rejection.discardTitle', { count, countText: formatNumber(count) })}
          description={t('sync.rejection.discardDescription')}
          confirmLabel={t('sync.rejection.confirmDiscard')}
          destructive
          onConfirm={handleDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
