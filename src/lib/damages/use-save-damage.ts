import { useDatabase } from '@/lib/database/database';
import type { Damage } from '@/lib/database/schema/fleet';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { addPhoto } from '@/lib/photos/local-photos';
import { usePhotoFiles } from '@/lib/photos/use-photos';
import { createRecord, updateRecord } from '@/lib/sync/records';
import { useGuardedMutation } from '@/lib/use-guarded-mutation';
import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

import type { DamageFormValues } from './damage-form';

interface DamageDraft {
  values: DamageFormValues;
  keptPhotoIds: string[];
  newFiles: LocalFile[];
}

/** original is the damage as it was when the form opened; undefined for a new one. */
export function useSaveDamage(vehicleId: string, original: Damage | undefined) {
  const database = useDatabase();
  const files = usePhotoFiles();
  const { camera } = useServices();
  return useGuardedMutation({
    mutationFn: async ({ values, keptPhotoIds, newFiles }: DamageDraft) => {
      const photoIds = [...keptPhotoIds];
      for (const { uri } of newFiles) {
        photoIds.push(
          await addPhoto(database, files, { vehicleId, kind: 'damage', sourceUri: uri }),
        );
      }
      if (original) updateRecord(database, 'damage', original, { ...values, photoIds });
      else createRecord(database, 'damage', { ...values, vehicleId, photoIds });
      for (const { uri } of newFiles) camera.discardPhoto(uri);
    },
    onSuccess: playSuccessHaptic,
  });
}
