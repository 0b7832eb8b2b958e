import { AxiosError, type AxiosResponse } from 'axios';

import { openAccountDatabase } from '@/lib/database/database';
import { photos } from '@/lib/database/schema/photos';
import { addPhoto, deleteOrphanedFiles } from '@/lib/photos/local-photos';
import { uploadPendingPhotos } from '@/lib/photos/upload-queue';
import { deleteRecords } from '@/lib/sync/records';

import { createMemoryDatabaseFiles } from '../support/memory-database-files';
import { createMemoryPhotoFiles } from '../support/memory-photo-files';

const NEW_PHOTO = { vehicleId: 'vehicle-1', kind: 'vehicle', sourceUri: 'file:///a.jpg' } as const;

async function createDevice({ photoCount = 1, isSynced = true } = {}) {
  const database = await openAccountDatabase(createMemoryDatabaseFiles(), 'account-1');
  const files = createMemoryPhotoFiles();
  const photoIds = await Promise.all(
    Array.from({ length: photoCount }, () => addPhoto(database, files, NEW_PHOTO)),
  );
  if (isSynced) database.update(photos).set({ syncState: 'synced' }).run();
  return { database, files, photoIds };
}

it('uploads no file before its record has synced', async () => {
  const { database, files } = await createDevice({ isSynced: false });
  const uploadFile = jest.fn();

  await uploadPendingPhotos(database, files, uploadFile);

  expect(uploadFile).not.toHaveBeenCalled();
});

it('uploads a file once', async () => {
  const { database, files } = await createDevice();
  const uploadFile = jest.fn();

  await uploadPendingPhotos(database, files, uploadFile);
  await uploadPendingPhotos(database, files, uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it('keeps a file queued after a network error', async () => {
  const { database, files } = await createDevice();
  const uploadFile = jest.fn().mockRejectedValueOnce(new AxiosError('Network Error'));
  await expect(uploadPendingPhotos(database, files, uploadFile)).rejects.toThrow();

  await uploadPendingPhotos(database, files, uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(2);
});

it('continues with the next file after a rejection', async () => {
  const { database, files } = await createDevice({ photoCount: 2 });
  const rejection = new AxiosError();
  rejection.response = { data: { code: 'image_unreadable' } } as AxiosResponse;
  const uploadFile = jest.fn().mockRejectedValueOnce(rejection);

  await uploadPendingPhotos(database, files, uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(2);
});

it('deletes only the files whose record is gone', async () => {
  const { database, files, photoIds } = await createDevice({ photoCount: 2 });
  deleteRecords(database, 'photo', photoIds.slice(0, 1));

  await deleteOrphanedFiles(database, files);

  expect(await files.listPhotoIds()).toEqual(photoIds.slice(1));
});

it('keeps a file that is still being added', async () => {
  const { database, files } = await createDevice({ photoCount: 0 });
  async function copyFile(photoId: string, sourceUri: string) {
    await files.copyFile(photoId, sourceUri);
    await deleteOrphanedFiles(database, files);
  }

  const photoId = await addPhoto(database, { ...files, copyFile }, NEW_PHOTO);

  expect(await files.listPhotoIds()).toEqual([photoId]);
});
