import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordCounts } from '@/lib/sync/use-record-counts';

export function OfflineRecordsSection() {
  const { t, formatNumber } = useLocale();
  const recordCounts = useRecordCounts();
  return (
    <Section title={t('sync.offlineRecords.title')}>
      <Panel>
        {recordCounts.length > 0 ? (
          <TileGrid tabletColumnCount={2} rowGap="lg">
            {recordCounts.map(({ type, recordCount }) => (
              <KeyFigure
                key={type}
                label={t(`sync.types.${type}`, { count: recordCount })}
                value={formatNumber(recordCount)}
              />
            ))}
          </TileGrid>
        ) : (
          <Text tone="muted">{t('sync.offlineRecords.empty')}</Text>
        )}
      </Panel>
    </Section>
  );
}
