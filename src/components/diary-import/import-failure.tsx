import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { AppErrorCode } from '@/lib/api/error-code';
import { useLocale } from '@/lib/i18n/use-locale';

import { ExampleTable } from './example-table';

const FILE_ERROR_CODES: AppErrorCode[] = [
  'import_file_too_large',
  'import_file_unreadable',
  'import_header_not_found',
];

export function ImportFailure({ code, onRetry }: { code: AppErrorCode; onRetry(): void }) {
  const { t } = useLocale();
  const picture =
    code === 'import_header_not_found'
      ? { drawing: <ExampleTable /> }
      : { icon: code === 'network' ? WifiOff : FileX };
  return (
    <EmptyState
      {...picture}
      status="warning"
      title={t('diaryImport.failed')}
      description={t(`errors.${code}`)}
    >
      {!FILE_ERROR_CODES.includes(code) && <Button label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
