import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { ResearchRecord } from '@/lib/api/generated';

import { fetchResearch } from './settle-analysis';

export function useResearch(researchId: string) {
  return useQuery({ queryKey: ['research', researchId], queryFn: () => fetchResearch(researchId) });
}

/** Returns a function that shows a record from an API response on every screen. */
export function useStoreResearch(): (research: ResearchRecord) => void {
  const queryClient = useQueryClient();
  return (research) => queryClient.setQueryData(['research', research.id], research);
}
