import { FactList } from '@/components/ui/fact-list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordCounts } from '@/lib/sync/use-record-counts';

export function OfflineRecordsSection() {
  const { t, formatNumber } = useLocale();
  const facts = useRecordCounts().map(({ type, recordCount }) => ({
    label: t(`sync.types.${type}`, { count: recordCount }),
    value: formatNumber(recordCount),
  }));
  return (
    <Section title={t('sync.offlineRecords.title')}>
      {facts.length > 0 ? (
        <FactList facts={facts} bordered />
      ) : (
        <Text tone="muted">{t('sync.offlineRecords.empty')}</Text>
      )}
    </Section>
  );
}
