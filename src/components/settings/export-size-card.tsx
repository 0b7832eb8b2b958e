import { FigureCard } from '@/components/artwork/figure-card';
import { useLocale } from '@/lib/i18n/use-locale';

import { ArchiveDrawing } from './archive-drawing';

const BYTES_PER_MEGABYTE = 1_000_000;

export function ExportSizeCard({ photoByteCount }: { photoByteCount: number }) {
  const { t, formatNumber } = useLocale();
  const megabytes = Math.max(1, Math.ceil(photoByteCount / BYTES_PER_MEGABYTE));
  return (
    <FigureCard
      label={t('settings.export.headline')}
      value={t('settings.export.size', { megabytes: formatNumber(megabytes) })}
      description={t('settings.export.description')}
    >
      <ArchiveDrawing />
    </FigureCard>
  );
}
