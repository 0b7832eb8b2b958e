import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { getErrorCode } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/use-locale';

export function RecallErrorState({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useLocale();
  const errorCode = getErrorCode(error);
  const isOffline = errorCode === 'network';
  if (!isOffline && errorCode !== 'recall_sources_unavailable') {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudOff}
      title={t('errors.recall_sources_unavailable')}
      description={t(`recalls.connection.${isOffline ? 'offline' : 'sourcesDown'}`)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
