import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '@/services/push';
import { useServices } from '@/services/services';

const PERMISSION_QUERY_KEY = ['push', 'permission'];

/** Undefined while loading. It is read again when the user returns from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: push.getPermission }).data;
}

export function usePushPermissionRequest(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: push.requestPermission,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  }).mutate;
}
