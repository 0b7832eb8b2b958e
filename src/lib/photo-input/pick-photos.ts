import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Camera } from '@/services/camera';
import type { LocalFile } from '@/services/upload-part';

export type PhotoSource = 'camera' | 'gallery';

// The server applies the same limits.
export const MAX_ANALYSIS_PHOTO_COUNT = 4;
const MAX_EDGE_PIXELS = 2000;

const JPEG_QUALITY = 0.8;

/** Encodes the pixels as a new JPEG, which also converts HEIC and drops the location. */
async function downscalePhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured.
  const original = await context.renderAsync();
  const scale = MAX_EDGE_PIXELS / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { uri: file.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** Returns downscaled JPEG files in the cache directory, and none if the user cancels. */
export async function pickPhotos(
  camera: Camera,
  source: PhotoSource,
  maxCount: number,
): Promise<LocalFile[]> {
  const result =
    source === 'camera'
      ? await launchCameraAsync()
      : await launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        });
  const assets = result.assets ?? [];
  try {
    const photos: LocalFile[] = [];
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const asset of assets.slice(0, maxCount)) photos.push(await downscalePhoto(asset.uri));
    return photos;
  } finally {
    for (const asset of assets) camera.discardPhoto(asset.uri);
  }
}
