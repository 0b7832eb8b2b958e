import type { PhotoFiles } from '@/services/photo-files';

/** Stores each file's source URI in place of its content. */
export function createMemoryPhotoFiles(): PhotoFiles {
  const urisByPhotoId = new Map<string, string>();
  const storeUri = async (photoId: string, uri: string) => void urisByPhotoId.set(photoId, uri);
  return {
    findUri: async (photoId) => urisByPhotoId.get(photoId) ?? null,
    listPhotoIds: async () => [...urisByPhotoId.keys()],
    copyFile: storeUri,
    downloadFile: storeUri,
    deleteFile: async (photoId) => void urisByPhotoId.delete(photoId),
  };
}
