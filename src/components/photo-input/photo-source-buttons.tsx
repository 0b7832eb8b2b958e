import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePhotoPicker } from '@/lib/photo-input/use-photo-picker';
import type { LocalFile } from '@/services/upload-part';

import { CameraDeniedNotice } from './camera-denied-notice';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface PhotoSourceButtonsProps {
  maxCount: number;
  onPick(photos: LocalFile[]): void;
  /** A compact button that is offered beside the gallery if the camera is denied. */
  cameraAlternative?: ReactNode;
}

export function PhotoSourceButtons({
  maxCount,
  onPick,
  cameraAlternative,
}: PhotoSourceButtonsProps) {
  const { t } = useLocale();
  const picker = usePhotoPicker(maxCount, onPick);
  return (
    <Column gap="md">
      <Row>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            label={t(`photoInput.sources.${source}`)}
            icon={icon}
            variant="secondary"
            grow
            disabled={picker.isPicking}
            onPress={() => picker.pick(source)}
          />
        ))}
      </Row>
      {picker.isCameraDenied && <CameraDeniedNotice alternative={cameraAlternative} />}
    </Column>
  );
}
