// Only device-services.ts may import this file: expo-notifications throws in Android's Expo Go.
import * as Notifications from 'expo-notifications';

import type { Push } from './push';
import { deviceSecureStorage } from './secure-storage';

const PERMISSION_REQUESTED_STORAGE_KEY = 'pushPermissionRequested';

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const devicePush: Push = {
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report "denied" before the first request.
    const wasRequested = deviceSecureStorage.getItem(PERMISSION_REQUESTED_STORAGE_KEY) !== null;
    return status === 'denied' && canAskAgain && !wasRequested ? 'undetermined' : status;
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
    deviceSecureStorage.setItem(PERMISSION_REQUESTED_STORAGE_KEY, 'true');
  },

  getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  setChannel(channelId, name) {
    const importance = Notifications.AndroidImportance.HIGH;
    void Notifications.setNotificationChannelAsync(channelId, { name, importance });
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    const initialResponse = Notifications.getLastNotificationResponse();
    if (initialResponse) handleResponse(initialResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
