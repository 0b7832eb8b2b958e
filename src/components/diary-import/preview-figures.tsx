import { RunningCostChart } from '@/components/diary/running-cost-chart';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { formatImportPeriod, type ImportSummary } from '@/lib/diary-import/summary';
import { useLocale } from '@/lib/i18n/use-locale';

export function PreviewFigures({ summary }: { summary: ImportSummary }) {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const total = formatMoney(summary.totalCents);
  return (
    <Column gap="md">
      <Column>
        <Column accessible role="group" aria-label={`${t('diary.history.total')}: ${total}`}>
          <Text variant="figureLarge">{total}</Text>
        </Column>
        <Text role="heading" variant="bodyStrong">
          {t('diaryImport.preview.entryCount', { count: summary.entryCount })}
        </Text>
        <Text variant="small" tone="muted">
          {formatImportPeriod(summary, locale)}
        </Text>
      </Column>
      <RunningCostChart bars={summary.bars} costs={summary.costs} />
    </Column>
  );
}
