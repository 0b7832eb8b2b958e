import { PhotoGuide } from '@/components/photo-input/photo-guide';
import { useLocale } from '@/lib/i18n/use-locale';

import { AnalysisDrawing } from './analysis-drawing';

const TEXT_KEYS = {
  scan: 'vehicleScan.guide',
  invoice: 'invoice.guide',
  warning_light: 'warningLight.guide',
} as const;

export function AnalysisPhotoGuide({ kind }: { kind: keyof typeof TEXT_KEYS }) {
  const { t } = useLocale();
  const textKey = TEXT_KEYS[kind];
  return (
    <PhotoGuide title={t(`${textKey}.title`)} description={t(`${textKey}.description`)}>
      <AnalysisDrawing kind={kind} />
    </PhotoGuide>
  );
}
