import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAccount } from '@/lib/auth/use-account';
import type { VehicleDamage } from '@/lib/damages/use-damages';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { getAuthorId } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
import type { Photo } from '@/lib/photos/use-photos';
import { getIds } from '@/lib/sync/record-storage';
import { deleteRecords, updateRecord } from '@/lib/sync/records';
import { canEditVehicle } from '@/lib/vehicles/permissions';

export function DamageMenu({ damage, photos }: { damage: VehicleDamage; photos: Photo[] }) {
  const { t } = useLocale();
  const accountId = useAccount().id;
  const write = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleRepaired() {
    write.mutate(
      (database) => updateRecord(database, 'damage', damage, { isRepaired: !damage.isRepaired }),
      { onError: showErrorToast },
    );
  }

  function deleteDamage() {
    // A driver cannot delete a photo that an admin has added to their report.
    const deletablePhotos = photos.filter(
      (photo) => canEditVehicle(damage.vehicle) || getAuthorId(photo, accountId) === accountId,
    );
    const deletion = write.mutateAsync((database) => {
      deleteRecords(database, 'photo', getIds(deletablePhotos));
      deleteRecords(database, 'damage', [damage.id]);
    });
    deletion.then(navigateBack, showErrorToast);
  }

  return (
    <>
      <ActionMenu
        title={t('damages.damage')}
        actions={[
          {
            label: t('damages.edit'),
            icon: Pencil,
            onPress: () => router.push(`/fleet/damages/${damage.id}/edit`),
          },
          {
            label: t(damage.isRepaired ? 'damages.markOpen' : 'damages.markRepaired'),
            icon: Wrench,
            onPress: toggleRepaired,
          },
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('damages.delete.title')}
          description={t('damages.delete.description')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={deleteDamage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
