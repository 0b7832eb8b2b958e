import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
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
import { getIds } from '@/lib/ids';
import { navigateBack } from '@/lib/navigation';
import type { Photo } from '@/lib/photos/use-photos';
import { deleteRecords } from '@/lib/sync/records';
import { useRecordUpdate } from '@/lib/sync/use-record-mutations';
import { canEditVehicle } from '@/lib/vehicles/permissions';

export function DamageMenu({ damage, photos }: { damage: VehicleDamage; photos: Photo[] }) {
  const { t } = useLocale();
  const accountId = useAccount().id;
  const write = useLocalWrite();
  const { mutate: updateDamage } = useRecordUpdate('damage', damage);
  const [isConfirming, setIsConfirming] = useState(false);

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
            onPress: () => router.navigate(`/fleet/damages/${damage.id}/edit`),
          },
          {
            label: t(damage.isRepaired ? 'damages.markOpen' : 'damages.markRepaired'),
            icon: Wrench,
            onPress: () => updateDamage({ isRepaired: !damage.isRepaired }),
          },
          {
            label: t('common.delete'),
            icon: Trash2,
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
