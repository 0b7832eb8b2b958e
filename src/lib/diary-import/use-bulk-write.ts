import { useMutation } from '@tanstack/react-query';

import { type Database, useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { sleep } from '@/lib/sleep';

const RENDER_DELAY_MS = 50;

/** A large write blocks JavaScript for seconds, so it starts after the pending state has rendered. */
export function useBulkWrite<Result>(
  write: (database: Database) => Result,
  onSuccess: (result: Result) => void,
) {
  const database = useDatabase();
  return useMutation({
    mutationFn: async () => {
      await sleep(RENDER_DELAY_MS);
      return write(database);
    },
    onSuccess: (result) => {
      playSuccessHaptic();
      onSuccess(result);
    },
    onError: showErrorToast,
  });
}
