import { useMutation } from '@tanstack/react-query';

import { useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { navigateBack } from '@/lib/navigation';
import { useGuardedMutation } from '@/lib/use-guarded-mutation';

import type { RecordRow, RecordType, RecordValues } from './record-types';
import { deleteRecords, updateRecord } from './records';

/** For an edit outside a form; a failure shows a toast. */
export function useRecordUpdate<Type extends RecordType>(type: Type, original: RecordRow<Type>) {
  const database = useDatabase();
  return useMutation({
    mutationFn: async (values: Partial<RecordValues<Type>>) =>
      updateRecord(database, type, original, values),
    onSuccess: playSuccessHaptic,
    onError: showErrorToast,
  });
}

/** The mutation takes the record's id, and navigates back on success. */
export function useRecordDeletion(type: RecordType) {
  const database = useDatabase();
  return useGuardedMutation({
    mutationFn: async (recordId: string) => deleteRecords(database, type, [recordId]),
    onSuccess: navigateBack,
    onError: showErrorToast,
  });
}
