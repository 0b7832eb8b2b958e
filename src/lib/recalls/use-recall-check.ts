import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { checkRecalls } from '@/lib/api/generated';
import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';

/** Fetches the car's recalls whenever the screen gains focus. */
export function useRecallCheck({ make, model, year }: MakeModelYear) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['recalls', make, model, year],
    queryFn: async () => (await checkRecalls({ query: { make, model, year } })).data,
    gcTime: 0,
  });
  useFocusEffect(
    useCallback(() => {
      // On the first focus, this joins the request that mounting has started.
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return {
    // After a failed reload, the previous result could be an outdated all-clear.
    check: error ? undefined : data,
    error: isFetching ? null : error,
    isFetching,
    refetch: () => refetch(),
  };
}
