import { useMutation } from '@tanstack/react-query';

import { useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

import { addPhoto } from './local-photos';
import { usePhotoFiles } from './use-photos';

export function useAddVehiclePhotos(vehicleId: string): (pickedFiles: LocalFile[]) => void {
  const { t } = useLocale();
  const { camera } = useServices();
  const database = useDatabase();
  const files = usePhotoFiles();
  return useMutation({
    mutationFn: async (pickedFiles: LocalFile[]) => {
      for (const { uri } of pickedFiles) {
        await addPhoto(database, files, { vehicleId, kind: 'vehicle', sourceUri: uri });
        camera.discardPhoto(uri);
      }
    },
    onSuccess: playSuccessHaptic,
    onError: () => showToast(t('photos.saveFailed'), 'danger'),
  }).mutate;
}
