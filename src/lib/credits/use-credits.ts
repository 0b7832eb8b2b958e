import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getCredits } from '@/lib/api/generated';

const FIRST_PAGE_SIZE = 10;
// A refresh requests all loaded pages one after another, and a purchase waits for it.
const NEXT_PAGE_SIZE = 50;

/** Invalidate this key after anything that changes the balance. */
export const CREDITS_QUERY_KEY = ['credits'];

/** Returns undefined until the balance has loaded. */
export function useCreditBalance(): number | undefined {
  const balanceQuery = useQuery({
    queryKey: [...CREDITS_QUERY_KEY, 'balance'],
    queryFn: async () => (await getCredits({ query: { limit: 1 } })).data.balance,
  });
  return balanceQuery.data;
}

export function useCreditLedger() {
  return useInfiniteQuery({
    queryKey: [...CREDITS_QUERY_KEY, 'ledger'],
    queryFn: async ({ pageParam: offset }) => {
      const limit = offset === 0 ? FIRST_PAGE_SIZE : NEXT_PAGE_SIZE;
      return (await getCredits({ query: { offset, limit } })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => {
      const nextOffset = offset + page.entries.length;
      return nextOffset < page.totalCount ? nextOffset : undefined;
    },
  });
}
