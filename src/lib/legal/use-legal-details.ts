import { useQuery } from '@tanstack/react-query';

import { getLegalDetails } from '@/lib/api/generated';

export function useLegalDetails() {
  return useQuery({ queryKey: ['legal'], queryFn: async () => (await getLegalDetails()).data });
}
