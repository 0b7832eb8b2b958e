import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { registerDevice } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { openVehicle } from '@/lib/vehicles/navigation';
import { useVehicles } from '@/lib/vehicles/use-vehicles';
import type { Push } from '@/services/push';
import { useServices } from '@/services/services';

import { NOTIFICATION_KINDS } from './kinds';
import { usePushPermission, usePushPermissionRequest } from './use-push-permission';

function parseNotificationData(data: unknown) {
  // A schema at module level would load zod before the first screen.
  return z.object({ vehicleId: z.guid() }).safeParse(data);
}

function useNotificationChannels(): void {
  const { push } = useServices();
  const { t } = useLocale();
  useEffect(() => {
    for (const kind of NOTIFICATION_KINDS) push.setChannel(kind, t(`notifications.kinds.${kind}`));
  }, [push, t]);
}

function usePermissionPrompt(): void {
  const hasVehicle = useVehicles().length > 0;
  const permission = usePushPermission();
  const requestPermission = usePushPermissionRequest();
  useEffect(() => {
    if (hasVehicle && permission === 'undetermined') requestPermission();
  }, [hasVehicle, permission, requestPermission]);
}

async function registerPushToken(push: Push): Promise<string> {
  const pushToken = await push.getToken();
  await registerDevice({
    body: { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
  });
  return pushToken;
}

/** Runs at each start, sign-in and language change; after a failure, on foreground or reconnect. */
function useDeviceRegistration(): void {
  const { push } = useServices();
  const { language } = useLocale();
  const permission = usePushPermission();
  useQuery({
    queryKey: ['push', 'registration', language],
    queryFn: () => registerPushToken(push),
    enabled: permission === 'granted',
    staleTime: Infinity,
    // A return to an earlier language must not find its cached registration.
    gcTime: 0,
  });
}

function openNotifiedVehicle(data: unknown): void {
  const result = parseNotificationData(data);
  if (result.success) openVehicle(result.data.vehicleId);
}

export function usePushNotifications(): void {
  const { push } = useServices();
  useNotificationChannels();
  usePermissionPrompt();
  useDeviceRegistration();
  useEffect(() => push.subscribeToTaps(openNotifiedVehicle), [push]);
}
