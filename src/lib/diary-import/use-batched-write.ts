import { useState } from 'react';

import type { BatchOptions, BatchProgress } from '@/lib/database/batched-transaction';
import { type Database, useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { useGuardedMutation } from '@/lib/use-guarded-mutation';

/** progress stays null for a write that fits into one batch. */
export function useBatchedWrite<Result>(
  write: (database: Database, options: BatchOptions) => Promise<Result>,
  onSuccess: (result: Result) => void,
) {
  const database = useDatabase();
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const mutation = useGuardedMutation({
    mutationFn: ({ signal }: AbortController) =>
      write(database, { signal, onProgress: setProgress }),
    onSuccess: (result) => {
      playSuccessHaptic();
      onSuccess(result);
    },
    onError: (error, { signal }) => {
      if (!signal.aborted) showErrorToast(error);
    },
    onSettled: () => setProgress(null),
  });
  return {
    progress,
    isPending: mutation.isPending,
    startWrite: () => mutation.mutate(new AbortController()),
    cancelWrite: () => mutation.variables?.abort(),
  };
}
