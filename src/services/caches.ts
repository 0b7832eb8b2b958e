import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The cache directory also holds the system's files and the loaded fonts, which must stay.
const USER_CONTENT_PATTERN = /^(shared|Print|ImagePicker|ImageManipulator|DocumentPicker|.+\.jpg)$/;

/** Deletes the temporary copies of picked, downloaded and shared files. */
export async function clearDeviceCaches(): Promise<void> {
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
  for (const entry of Paths.cache.list()) {
    if (USER_CONTENT_PATTERN.test(entry.name)) entry.delete();
  }
}
