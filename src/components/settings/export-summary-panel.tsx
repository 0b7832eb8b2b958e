import FolderArchive from 'lucide-react-native/icons/folder-archive';

import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { ResultHeadline } from '@/components/ui/result-headline';
import { TileGrid } from '@/components/ui/tile-grid';
import type { ExportSummary } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const BYTES_PER_MEGABYTE = 1_000_000;
const COUNT_KEYS = ['vehicleCount', 'diaryEntryCount', 'researchCount', 'photoCount'] as const;

export function ExportSummaryPanel({ summary }: { summary: ExportSummary }) {
  const { t, formatNumber } = useLocale();
  const megabytes = Math.max(1, Math.ceil(summary.photoByteCount / BYTES_PER_MEGABYTE));
  return (
    <Column gap="lg">
      <ResultHeadline
        icon={FolderArchive}
        status="info"
        title={t('settings.export.headline')}
        subtitle={t('settings.export.size', { megabytes: formatNumber(megabytes) })}
      />
      <Panel>
        <TileGrid>
          {COUNT_KEYS.map((key) => (
            <KeyFigure
              key={key}
              label={t(`settings.export.${key}`)}
              value={formatNumber(summary[key])}
              size="large"
            />
          ))}
        </TileGrid>
      </Panel>
    </Column>
  );
}
