import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms a save or a verdict. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
