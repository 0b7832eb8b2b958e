import { type Database, useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showErrorToast, showToast } from '@/lib/feedback/toast-store';

/** Returns a function that runs a write of the sync screen and reports its outcome. */
export function useSyncAction() {
  const database = useDatabase();
  return (write: (database: Database) => void, successMessage: string): void => {
    try {
      write(database);
      playSuccessHaptic();
      showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
    }
  };
}
