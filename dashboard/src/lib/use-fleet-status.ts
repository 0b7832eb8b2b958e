import { useQuery } from '@tanstack/react-query';

import { getFleetStatus } from '@/lib/api/generated';

export function useFleetStatus() {
  return useQuery({ queryKey: ['fleet'], queryFn: async () => (await getFleetStatus()).data });
}
