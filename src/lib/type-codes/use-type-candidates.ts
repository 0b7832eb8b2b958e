import { useQuery } from '@tanstack/react-query';

import { lookUpTypeCode } from '@/lib/api/generated';

import { HSN_PATTERN, TSN_PATTERN } from './patterns';

const LOOKUP_TIMEOUT_MS = 8000;

/** Runs as soon as both codes are complete. The result is empty for an unknown pair. */
export function useTypeCandidates(hsn: string, tsn: string) {
  return useQuery({
    queryKey: ['typeCodes', hsn, tsn],
    queryFn: async () => {
      const response = await lookUpTypeCode({ path: { hsn, tsn }, timeout: LOOKUP_TIMEOUT_MS });
      return response.data.candidates;
    },
    enabled: HSN_PATTERN.test(hsn) && TSN_PATTERN.test(tsn),
    // A late result would overwrite the make and model that the user has typed in the meantime.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}
