import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getNotificationSettings,
  type NotificationKind,
  type NotificationSettings,
  updateNotificationSetting,
} from '@/lib/api/generated';
import { showErrorToast } from '@/lib/feedback/toast-store';

const SETTINGS_QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings() {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () => (await getNotificationSettings()).data,
  });
}

export function useNotificationSettingUpdate(kind: NotificationKind) {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last toggle wins.
    scope: { id: `notification-setting-${kind}` },
    mutationFn: (isEnabled: boolean) =>
      updateNotificationSetting({ path: { kind }, body: { isEnabled } }),
    onSuccess: (_response, isEnabled) =>
      queryClient.setQueryData<NotificationSettings>(
        SETTINGS_QUERY_KEY,
        (settings) => settings && { ...settings, [kind]: isEnabled },
      ),
    onError: showErrorToast,
  });
}
