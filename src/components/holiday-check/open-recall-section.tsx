import { RecallList } from '@/components/recalls/recall-list';
import { SourceStatuses } from '@/components/recalls/source-statuses';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

interface OpenRecallSectionProps {
  openRecallCheck: RecallCheck | null;
  repairedCount: number;
  vehicleId: string | undefined;
}

export function OpenRecallSection({
  openRecallCheck: check,
  repairedCount,
  vehicleId,
}: OpenRecallSectionProps) {
  const { t, formatDate } = useLocale();
  return (
    <Section title={t('holidayCheck.parts.recalls')}>
      {check ? (
        <>
          <SourceStatuses check={check} />
          {check.recalls.length > 0 && <RecallList recalls={check.recalls} vehicleId={vehicleId} />}
          {repairedCount > 0 && (
            <Notice message={t('holidayCheck.repairedRecalls', { count: repairedCount })} />
          )}
          <Text variant="caption" tone="muted">
            {t('recalls.vinNotice')}{' '}
            {t('recalls.attribution', { date: formatDate(check.checkedAt) })}
          </Text>
        </>
      ) : (
        <Notice
          status="warning"
          title={t('holidayCheck.recallsNotChecked')}
          message={t('recalls.connection.sourcesDown')}
        />
      )}
    </Section>
  );
}
