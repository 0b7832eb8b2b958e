import type { Camera } from '@/services/camera';

/** Set this localStorage item to any value to deny the camera. */
export const CAMERA_DENIED_STORAGE_KEY = 'cameraDenied';

export const browserCamera: Camera = {
  requestPermission: async () => localStorage.getItem(CAMERA_DENIED_STORAGE_KEY) === null,
  discardPhoto: (uri) => URL.revokeObjectURL(uri),
};
