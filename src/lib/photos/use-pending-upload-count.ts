import { skipToken, useQuery } from '@tanstack/react-query';

import { photos } from '@/lib/database/schema/photos';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { readPendingPhotoIds } from './upload-queue';
import { usePhotoFiles } from './use-photos';

/** Counts the photos whose record has synced and whose file exists only on this device. */
export function usePendingUploadCount(): number {
  const files = usePhotoFiles();
  const pendingIds = useLocalQuery({
    key: ['pendingPhotoIds'],
    tables: [photos],
    read: readPendingPhotoIds,
  });
  const { data: fileIds } = useQuery({
    queryKey: ['photoFileIds', pendingIds],
    queryFn: pendingIds.length > 0 ? () => files.listPhotoIds() : skipToken,
  });
  return pendingIds.filter((id) => fileIds?.includes(id)).length;
}
