import { useLocalSearchParams } from 'expo-router';

import { AnalysisPhotoGuide } from '@/components/research/analysis-photo-guide';
import { PhotoAnalysisScreen } from '@/components/research/photo-analysis-screen';
import { checkWarningLight } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useLocale } from '@/lib/i18n/use-locale';
import { useAnalysis } from '@/lib/research/use-analysis';

export default function WarningLightScreen() {
  const { t } = useLocale();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const analysis = useAnalysis<{ vehicleId: string | null }>({
    kind: 'warning_light',
    send: (body) => checkWarningLight({ body, ...multipartOptions }),
  });
  return (
    <PhotoAnalysisScreen
      analysis={analysis}
      guide={<AnalysisPhotoGuide kind="warning_light" />}
      submitLabel={t('warningLight.submit')}
      initialVehicleId={vehicleId}
    />
  );
}
