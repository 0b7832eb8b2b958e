import type { Push, PushPermission } from '@/services/push';
import type { SecureStorage } from '@/services/secure-storage';

/** Set this item to "denied" to deny notifications. A request is always granted. */
export const PUSH_PERMISSION_STORAGE_KEY = 'pushPermission';
/** Set this item to a notification's data, as JSON, to start the app as a tap on it does. */
export const PUSH_TAP_STORAGE_KEY = 'pushTap';
const PUSH_TOKEN_STORAGE_KEY = 'pushToken';

/** Receives nothing: the dev server prints the messages that it sends to this token. */
export function createFakePush(storage: SecureStorage): Push {
  return {
    getPermission: async () =>
      (storage.getItem(PUSH_PERMISSION_STORAGE_KEY) ?? 'undetermined') as PushPermission,
    requestPermission: async () => storage.setItem(PUSH_PERMISSION_STORAGE_KEY, 'granted'),
    async getToken() {
      const token =
        storage.getItem(PUSH_TOKEN_STORAGE_KEY) ?? `ExponentPushToken[sample-${Math.random()}]`;
      storage.setItem(PUSH_TOKEN_STORAGE_KEY, token);
      return token;
    },
    setChannel() {},
    subscribeToTaps(onTap) {
      const serializedData = storage.getItem(PUSH_TAP_STORAGE_KEY);
      storage.removeItem(PUSH_TAP_STORAGE_KEY);
      if (serializedData) onTap(JSON.parse(serializedData));
      return () => {};
    },
  };
}
