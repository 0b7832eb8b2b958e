import { useState } from 'react';

import { PhotoGuide } from '@/components/photo-input/photo-guide';
import { PhotoInput } from '@/components/photo-input/photo-input';
import { AnalysisScreen } from '@/components/research/analysis-screen';
import { PhotoPrivacyNote } from '@/components/research/photo-privacy-note';
import { DashboardDrawing } from '@/components/warning-light/dashboard-drawing';
import { checkWarningLight } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useLocale } from '@/lib/i18n/use-locale';
import { useAnalysis } from '@/lib/research/use-analysis';
import type { LocalFile } from '@/services/upload-part';

export default function WarningLightScreen() {
  const { t } = useLocale();
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const analysis = useAnalysis<{ vehicleId: string | null }>({
    kind: 'warning_light',
    send: (body) => checkWarningLight({ body, ...multipartOptions }),
  });
  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={t('warningLight.submit')}
      canSubmit={photos.length > 0}
      onSubmit={() => analysis.start({ vehicleId: null }, photos)}
    >
      <PhotoInput
        photos={photos}
        onChange={setPhotos}
        placeholder={
          <PhotoGuide
            title={t('warningLight.guide.title')}
            description={t('warningLight.guide.description')}
          >
            <DashboardDrawing symbol="engine" color="yellow" />
          </PhotoGuide>
        }
      />
      <PhotoPrivacyNote />
    </AnalysisScreen>
  );
}
