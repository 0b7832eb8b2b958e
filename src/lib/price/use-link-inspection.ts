import { useQuery } from '@tanstack/react-query';

import { inspectLink } from '@/lib/api/generated';

/** Asks the server, free of charge, which portal the text links to and whether it is readable. */
export function useLinkInspection(text: string) {
  return useQuery({
    queryKey: ['linkInspection', text],
    queryFn: async ({ signal }) => (await inspectLink({ body: { text }, signal })).data,
    enabled: text !== '',
    staleTime: Infinity,
  });
}
