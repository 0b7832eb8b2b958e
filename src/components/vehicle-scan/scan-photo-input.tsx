import { router } from 'expo-router';

import { PhotoInput } from '@/components/photo-input/photo-input';
import { AnalysisPhotoGuide } from '@/components/research/analysis-photo-guide';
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
      placeholder={<AnalysisPhotoGuide kind="scan" />}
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
