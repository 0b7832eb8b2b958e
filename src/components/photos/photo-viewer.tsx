import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Photo } from '@/lib/photos/use-photos';
import { useRecordDeletion, useRecordUpdate } from '@/lib/sync/use-record-mutations';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { PhotoPager } from './photo-pager';

interface PhotoViewerProps {
  vehicle: Vehicle;
  /** At least one. */
  photos: Photo[];
  initialIndex: number;
}

export function PhotoViewer({ vehicle, photos, initialIndex }: PhotoViewerProps) {
  const { t, formatDate } = useLocale();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);
  const { mutate: updateVehicle } = useRecordUpdate('vehicle', vehicle);
  const { mutate: deletePhoto } = useRecordDeletion('photo');
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[index]!;
  const isCover = photo.id === vehicle.coverPhotoId;
  const isEditable = canEditVehicle(vehicle);

  return (
    <Screen
      title={t('photos.position', { position: index + 1, total: photos.length })}
      scrollable={false}
      actions={
        isEditable && (
          <IconButton
            icon={Trash2}
            label={t('photos.delete.action')}
            onPress={() => setPhotoIdToDelete(photo.id)}
          />
        )
      }
      footer={
        <>
          <Text variant="small" tone="muted" align="center">
            {t(`photos.kinds.${photo.kind}`)} · {formatDate(photo.createdAt, 'longDate')}
          </Text>
          {isEditable && (
            <Button
              label={t(isCover ? 'photos.removeCover' : 'photos.useAsCover')}
              icon={isCover ? StarOff : Star}
              variant={isCover ? 'secondary' : 'primary'}
              disabled={photo.kind !== 'vehicle'}
              onPress={() => updateVehicle({ coverPhotoId: isCover ? null : photo.id })}
            />
          )}
        </>
      }
    >
      <PhotoPager photos={photos} index={index} onIndexChange={setScrolledIndex} />
      {photoIdToDelete !== null && (
        <ConfirmDialog
          title={t('photos.delete.question')}
          description={t('photos.delete.description')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => deletePhoto(photoIdToDelete)}
          onClose={() => setPhotoIdToDelete(null)}
        />
      )}
    </Screen>
  );
}
