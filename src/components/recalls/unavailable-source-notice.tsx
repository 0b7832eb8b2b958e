import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

interface UnavailableSourceNoticeProps {
  check: RecallCheck;
  isFetching: boolean;
  onRetry(): void;
}

export function UnavailableSourceNotice({
  check,
  isFetching,
  onRetry,
}: UnavailableSourceNoticeProps) {
  const { t } = useLocale();
  const report = check.sources.find(({ status }) => status === 'unavailable');
  if (!report) return null;
  return (
    <Notice status="warning" message={t(`recalls.unavailable.${report.source}`)}>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        variant="secondary"
        compact
        loading={isFetching}
        onPress={onRetry}
      />
    </Notice>
  );
}
