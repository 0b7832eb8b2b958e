import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { uploadPhotoFile } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useAccount } from '@/lib/auth/use-account';
import { subscribeToConnectivity } from '@/lib/connectivity';
import { type Database, useDatabase } from '@/lib/database/database';
import { photos } from '@/lib/database/schema/photos';
import { subscribeToTableChanges } from '@/lib/database/table-changes';
import { createSyncScheduler } from '@/lib/sync/scheduler';
import { type Services, useServices } from '@/services/services';

import { deleteOrphanedFiles } from './local-photos';
import { uploadPendingPhotos } from './upload-queue';

function startPhotoFileSync(database: Database, services: Services, accountId: string): () => void {
  const files = services.openPhotoFiles(accountId);
  const { requestSync: requestUploads, stopScheduler } = createSyncScheduler({
    runSync: (signal) =>
      uploadPendingPhotos(database, files, async (photoId, uri) => {
        const file = await services.createUploadPart({
          uri,
          name: 'photo.jpg',
          mimeType: 'image/jpeg',
        });
        await uploadPhotoFile({
          path: { photo_id: photoId },
          body: { file },
          signal,
          ...multipartOptions,
        });
      }),
    isOnline: () => onlineManager.isOnline(),
    onActivityChange: () => {},
  });

  function syncFiles() {
    void deleteOrphanedFiles(database, files);
    requestUploads();
  }

  const unsubscribeFunctions = [
    subscribeToConnectivity(requestUploads),
    subscribeToTableChanges((tables) => {
      if (tables.includes(photos)) syncFiles();
    }),
  ];
  syncFiles();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    stopScheduler();
  };
}

/** Uploads new files with backoff, and deletes each file whose record has disappeared. */
export function usePhotoFileSync(): void {
  const database = useDatabase();
  const services = useServices();
  const accountId = useAccount().id;
  useEffect(
    () => startPhotoFileSync(database, services, accountId),
    [database, services, accountId],
  );
}
