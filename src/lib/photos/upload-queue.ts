import { and, eq, notInArray } from 'drizzle-orm';

import type { AppErrorCode } from '@/lib/api/error-code';
import { getErrorCode } from '@/lib/api/errors';
import type { Database } from '@/lib/database/database';
import { photos } from '@/lib/database/schema/photos';
import { cursors } from '@/lib/database/schema/sync';
import { deleteRows, isAnyOf, updateRows } from '@/lib/database/statements';
import { getIds } from '@/lib/ids';
import type { PhotoFiles } from '@/services/photo-files';

// These concern one photo, and an immediate retry would fail again.
const REJECTION_CODES: AppErrorCode[] = [
  'not_found',
  'image_unreadable',
  'image_too_large',
  'payload_too_large',
  'photo_limit_reached',
];

/** The photos of which the server has the record but not the file, oldest first. */
export function readPendingPhotoIds(database: Database): string[] {
  const isPending = and(eq(photos.isUploaded, false), eq(photos.syncState, 'synced'));
  return getIds(
    database
      .select({ id: photos.id })
      .from(photos)
      .where(isPending)
      .orderBy(photos.createdAt)
      .all(),
  );
}

export async function uploadPendingPhotos(
  database: Database,
  files: PhotoFiles,
  uploadFile: (photoId: string, uri: string) => Promise<void>,
): Promise<void> {
  const pendingIds = readPendingPhotoIds(database);
  for (const id of pendingIds) {
    const uri = await files.findUri(id);
    // Without a file here, the upload is another device's.
    if (uri === null) continue;
    try {
      await uploadFile(id, uri);
      updateRows(database, photos, { isUploaded: true }, eq(photos.id, id));
    } catch (error) {
      if (!REJECTION_CODES.includes(getErrorCode(error))) throw error;
    }
  }

  // The damage photos of an unassigned vehicle were kept only for their upload.
  const accessibleIds = database.select({ id: cursors.spaceId }).from(cursors);
  const isInaccessible = and(
    eq(photos.kind, 'damage'),
    notInArray(photos.vehicleId, accessibleIds),
  );
  deleteRows(database, photos, and(isAnyOf(photos.id, pendingIds), isInaccessible));
}
