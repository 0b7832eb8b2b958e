import type { ReactNode } from 'react';

import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { MAX_ANALYSIS_PHOTO_COUNT } from '@/lib/photo-input/pick-photos';
import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

import { PhotoSourceButtons } from './photo-source-buttons';
import { PhotoThumbnail } from './photo-thumbnail';

const MAX_COLUMN_COUNT = 2;
const SINGLE_PHOTO_ASPECT_RATIO = 4 / 3;

interface PhotoInputProps {
  photos: LocalFile[];
  onChange(photos: LocalFile[]): void;
  maxCount?: number;
  /** Shown while there is no photo. */
  placeholder?: ReactNode;
  /** A compact button that is offered beside the gallery if the camera is denied. */
  cameraAlternative?: ReactNode;
}

export function PhotoInput({
  photos,
  onChange,
  maxCount = MAX_ANALYSIS_PHOTO_COUNT,
  placeholder,
  cameraAlternative,
}: PhotoInputProps) {
  const { t } = useLocale();
  const { camera } = useServices();
  const columnCount = Math.min(photos.length, MAX_COLUMN_COUNT);

  function removePhoto(uri: string) {
    onChange(photos.filter((photo) => photo.uri !== uri));
    camera.discardPhoto(uri);
  }

  return (
    <Column gap="md">
      {photos.length === 0 ? (
        placeholder
      ) : (
        <>
          <TileGrid phoneColumnCount={columnCount} tabletColumnCount={columnCount}>
            {photos.map(({ uri }, index) => (
              <PhotoThumbnail
                key={uri}
                uri={uri}
                position={index + 1}
                aspectRatio={columnCount === 1 ? SINGLE_PHOTO_ASPECT_RATIO : 1}
                onRemove={() => removePhoto(uri)}
              />
            ))}
          </TileGrid>
          <Text variant="caption" tone="muted">
            {t('photoInput.count', { photoCount: photos.length, maxCount })}
          </Text>
        </>
      )}
      {photos.length < maxCount && (
        <PhotoSourceButtons
          maxCount={maxCount - photos.length}
          cameraAlternative={cameraAlternative}
          onPick={(pickedPhotos) => onChange([...photos, ...pickedPhotos])}
        />
      )}
    </Column>
  );
}
