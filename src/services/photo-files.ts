import { Directory, File, Paths } from 'expo-file-system';

/** One account's photo files on this device. */
export interface PhotoFiles {
  /** The URI must not be stored: iOS moves the app's container on an update. */
  findUri(photoId: string): Promise<string | null>;
  listPhotoIds(): Promise<string[]>;
  copyFile(photoId: string, sourceUri: string): Promise<void>;
  downloadFile(photoId: string, url: string, headers: Record<string, string>): Promise<void>;
  deleteFile(photoId: string): Promise<void>;
}

const FILE_EXTENSION = '.jpg';

export function openDevicePhotoFiles(accountId: string): PhotoFiles {
  function ensureDirectory(): Directory {
    const directory = new Directory(Paths.document, 'photos', accountId);
    directory.create({ intermediates: true, idempotent: true });
    return directory;
  }

  function getFile(photoId: string): File {
    return new File(ensureDirectory(), photoId + FILE_EXTENSION);
  }

  return {
    async findUri(photoId) {
      const file = getFile(photoId);
      return file.exists ? file.uri : null;
    },
    async listPhotoIds() {
      return ensureDirectory()
        .list()
        .map(({ name }) => name.replace(FILE_EXTENSION, ''));
    },
    async copyFile(photoId, sourceUri) {
      await new File(sourceUri).copy(getFile(photoId));
    },
    async downloadFile(photoId, url, headers) {
      // Android leaves a partial file behind when a download fails.
      const temporaryFile = new File(Paths.cache, photoId + FILE_EXTENSION);
      await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
      await temporaryFile.move(getFile(photoId), { overwrite: true });
    },
    async deleteFile(photoId) {
      const file = getFile(photoId);
      if (file.exists) file.delete();
    },
  };
}
