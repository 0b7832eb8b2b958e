import { randomUUID } from 'expo-crypto';

import type { PhotoKind } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { photos } from '@/lib/database/schema/photos';
import { getIds } from '@/lib/ids';
import { createRecord } from '@/lib/sync/records';
import type { PhotoFiles } from '@/services/photo-files';

// The server enforces the same limit.
export const MAX_PHOTOS_PER_VEHICLE = 300;

/** These files have no row yet, and must not be deleted as orphans. */
const copyingPhotoIds = new Set<string>();

interface NewPhoto {
  vehicleId: string;
  kind: PhotoKind;
  sourceUri: string;
}

/** Stores a copy of the file at sourceUri, and returns the id of the new record. */
export async function addPhoto(
  database: Database,
  files: PhotoFiles,
  { vehicleId, kind, sourceUri }: NewPhoto,
): Promise<string> {
  const id = randomUUID();
  copyingPhotoIds.add(id);
  try {
    await files.copyFile(id, sourceUri);
    return createRecord(database, 'photo', { id, vehicleId, kind, isUploaded: false });
  } finally {
    copyingPhotoIds.delete(id);
  }
}

export async function deleteOrphanedFiles(database: Database, files: PhotoFiles): Promise<void> {
  const fileIds = await files.listPhotoIds();
  const rows = database.select({ id: photos.id }).from(photos).all();
  const referencedIds = new Set([...getIds(rows), ...copyingPhotoIds]);
  for (const fileId of fileIds) {
    if (!referencedIds.has(fileId)) await files.deleteFile(fileId);
  }
}

export async function deleteAllPhotoFiles(files: PhotoFiles): Promise<void> {
  for (const fileId of await files.listPhotoIds()) await files.deleteFile(fileId);
}
