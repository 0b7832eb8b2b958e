import { CostChart } from '@/components/diary/cost-chart';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import type { ImportSummary } from '@/lib/diary-import/summary';
import { useLocale } from '@/lib/i18n/use-locale';

export function PreviewFigures({ summary }: { summary: ImportSummary }) {
  const { t, formatDate, formatMoney } = useLocale();
  const total = formatMoney(summary.totalCents);
  const periodDates = new Set([formatDate(summary.firstDate), formatDate(summary.lastDate)]);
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
          {[...periodDates].join(' – ')}
        </Text>
      </Column>
      <CostChart bars={summary.bars} groupCosts={summary.groupCosts} />
    </Column>
  );
}
