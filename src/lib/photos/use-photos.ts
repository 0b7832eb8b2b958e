import { skipToken, useQuery } from '@tanstack/react-query';
import { desc, eq } from 'drizzle-orm';

import { buildAuthHeaders } from '@/lib/api/client';
import { getToken } from '@/lib/auth/session-store';
import { useAccount } from '@/lib/auth/use-account';
import { photos } from '@/lib/database/schema/photos';
import { useLocalQuery } from '@/lib/database/use-local-query';
import type { PhotoFiles } from '@/services/photo-files';
import { useServices } from '@/services/services';

export type Photo = typeof photos.$inferSelect;

export function usePhotoFiles(): PhotoFiles {
  return useServices().openPhotoFiles(useAccount().id);
}

/** Photos of every kind, newest first. */
export function usePhotos(vehicleId: string): Photo[] {
  return useLocalQuery({
    key: ['photos', vehicleId],
    tables: [photos],
    read: (database) =>
      database
        .select()
        .from(photos)
        .where(eq(photos.vehicleId, vehicleId))
        .orderBy(desc(photos.createdAt), photos.id)
        .all(),
  });
}

export async function loadPhotoUri(
  files: PhotoFiles,
  apiUrl: string,
  photo: Photo,
): Promise<string | null> {
  const localUri = await files.findUri(photo.id);
  if (localUri !== null || !photo.isUploaded) return localUri;
  await files.downloadFile(
    photo.id,
    `${apiUrl}/photos/${photo.id}/file`,
    buildAuthHeaders(getToken()),
  );
  return files.findUri(photo.id);
}

/** Downloads the file once. The result is null while another device has yet to upload it. */
export function usePhotoUri(photo: Photo | undefined) {
  const files = usePhotoFiles();
  const { apiUrl } = useServices();
  return useQuery<string | null>({
    queryKey: ['photoUri', photo?.id, photo?.isUploaded],
    queryFn: photo ? () => loadPhotoUri(files, apiUrl, photo) : skipToken,
    staleTime: Infinity,
    // Keeps the image on screen when only isUploaded changes.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey.includes(photo?.id) ? previousUri : undefined,
  });
}
