import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { type DiaryCategory, listMonthlyCosts, listVehicleCosts } from '@/lib/api/generated';

import type { DateRange } from './periods';

const PAGE_SIZE = 20;

export const FLEET_COSTS_KEY = 'fleetCosts';

export function useMonthlyCosts(range: DateRange) {
  return useQuery({
    queryKey: [FLEET_COSTS_KEY, 'months', range],
    queryFn: async () => (await listMonthlyCosts({ query: range })).data,
  });
}

/** The most expensive vehicle comes first. */
export function useVehicleCosts(range: DateRange, category: DiaryCategory | undefined) {
  const query = { ...range, category, isDescending: true, limit: PAGE_SIZE };
  return useInfiniteQuery({
    queryKey: [FLEET_COSTS_KEY, 'vehicles', query],
    queryFn: async ({ pageParam }) =>
      (await listVehicleCosts({ query: { ...query, offset: pageParam } })).data,
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _, offset) =>
      offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null,
    select: ({ pages }) => pages.flatMap((page) => page.rows),
    placeholderData: keepPreviousData,
  });
}
