import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { useGuardedMutation } from '@/lib/use-guarded-mutation';

import { type Database, useDatabase } from './database';
import { runTransaction } from './statements';

/** Returns a mutation that takes a write function and runs it in one transaction. */
export function useLocalWrite<Result = unknown>() {
  const database = useDatabase();
  return useGuardedMutation({
    mutationFn: async (write: (database: Database) => Result) =>
      runTransaction(database, () => write(database)),
    onSuccess: playSuccessHaptic,
  });
}

export type LocalWrite = ReturnType<typeof useLocalWrite<unknown>>;
