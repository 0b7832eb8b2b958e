import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/use-locale';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={getErrorCode(error) === 'network' ? WifiOff : CircleAlert}
      title={t('common.loadFailed')}
      description={getErrorMessage(error, t)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
