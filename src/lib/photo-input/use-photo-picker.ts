import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

import { type PhotoSource, pickPhotos } from './pick-photos';

interface PhotoPicker {
  pick(source: PhotoSource): void;
  isPicking: boolean;
  isCameraDenied: boolean;
}

/** onPick receives between 1 and maxCount downscaled JPEG files. */
export function usePhotoPicker(
  maxCount: number,
  onPick: (photos: LocalFile[]) => void,
): PhotoPicker {
  const { t } = useLocale();
  const { camera } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const mutation = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const isDenied = source === 'camera' && !(await camera.requestPermission());
      setIsCameraDenied(isDenied);
      return isDenied ? [] : pickPhotos(camera, source, maxCount);
    },
    onSuccess: (photos) => {
      if (photos.length > 0) onPick(photos);
    },
    onError: (_error, source) => showToast(t(`photoInput.failed.${source}`), 'danger'),
  });
  return { pick: mutation.mutate, isPicking: mutation.isPending, isCameraDenied };
}
