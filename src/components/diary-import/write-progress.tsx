import { Column } from '@/components/ui/column';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { BatchProgress } from '@/lib/database/batched-transaction';
import { useLocale } from '@/lib/i18n/use-locale';

export function WriteProgress({ writtenCount, totalCount }: BatchProgress) {
  const label = useLocale().t('diaryImport.progress.count', { writtenCount, totalCount });
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={label}>
      <Text variant="figure">{label}</Text>
      <ProgressBar fraction={writtenCount / totalCount} />
    </Column>
  );
}
