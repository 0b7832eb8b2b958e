import { router } from 'expo-router';

import { PhotoGuide } from '@/components/photo-input/photo-guide';
import { PhotoInput } from '@/components/photo-input/photo-input';
import { AnalysisDrawing } from '@/components/research/analysis-drawing';
import { Button } from '@/components/ui/button';
import { useLocale } from '@/lib/i18n/use-locale';
import type { LocalFile } from '@/services/upload-part';

interface ScanPhotoInputProps {
  photos: LocalFile[];
  onChange(photos: LocalFile[]): void;
}

export function ScanPhotoInput(props: ScanPhotoInputProps) {
  const { t } = useLocale();
  return (
    <PhotoInput
      {...props}
      placeholder={
        <PhotoGuide
          title={t('vehicleScan.guide.title')}
          description={t('vehicleScan.guide.description')}
        >
          <AnalysisDrawing kind="scan" />
        </PhotoGuide>
      }
      cameraAlternative={
        <Button
          label={t('vehicleScan.enterTypeCodes')}
          variant="secondary"
          compact
          onPress={() => router.replace('/vehicles/new?method=type-code')}
        />
      }
    />
  );
}
