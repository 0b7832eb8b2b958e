import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

export interface Camera {
  /** Resolves to whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  /** Deletes the app's temporary copy of a taken or picked photo. */
  discardPhoto(uri: string): void;
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  discardPhoto(uri) {
    // A file outside the cache is not the app's own copy.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
