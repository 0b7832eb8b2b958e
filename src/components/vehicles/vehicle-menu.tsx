import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import { openVehicleEditor } from '@/lib/vehicles/navigation';
import { useDeleteVehicle, useUpdateVehicle } from '@/lib/vehicles/use-vehicle-mutations';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { FREE_VEHICLE_LIMIT, useIsVehicleLimitReached } from '@/lib/vehicles/vehicle-limit';

import { MileageDialog } from './mileage-dialog';

type DialogName = 'mileage' | 'sell' | 'limit' | 'delete';

export function VehicleMenu({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const isLimitReached = useIsVehicleLimitReached() && vehicle.role === 'owner';
  const updateVehicle = useUpdateVehicle(vehicle);
  const deleteVehicle = useDeleteVehicle(vehicle.id);
  const name = getVehicleName(vehicle);
  const closeDialog = () => setDialogName(null);

  function markAsSold() {
    closeDialog();
    updateVehicle({ isSold: true });
  }

  function markAsUnsold() {
    if (isLimitReached) setDialogName('limit');
    else updateVehicle({ isSold: false });
  }

  function openPlans() {
    closeDialog();
    router.push('/credits?plan=personal_pro');
  }

  const actions: MenuAction[] = [
    { label: t('profile.edit'), icon: Pencil, onPress: () => openVehicleEditor(vehicle.id) },
    { label: t('profile.mileage.update'), icon: Gauge, onPress: () => setDialogName('mileage') },
    vehicle.isSold
      ? { label: t('profile.sold.undo'), icon: Undo2, onPress: markAsUnsold }
      : { label: t('profile.sold.action'), icon: Handshake, onPress: () => setDialogName('sell') },
    {
      label: t('profile.delete.action'),
      icon: Trash2,
      destructive: true,
      onPress: () => setDialogName('delete'),
    },
  ];

  return (
    <>
      <ActionMenu title={name} actions={actions} />
      {dialogName === 'mileage' && <MileageDialog vehicle={vehicle} onClose={closeDialog} />}
      {dialogName === 'sell' && (
        <ConfirmDialog
          title={t('profile.sold.question', { name })}
          description={t('profile.sold.description')}
          confirmLabel={t('profile.sold.action')}
          onConfirm={markAsSold}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'limit' && (
        <ConfirmDialog
          title={t('garage.limit.title')}
          description={t('garage.limit.description', { limit: FREE_VEHICLE_LIMIT })}
          confirmLabel={t('garage.limit.showPlans')}
          onConfirm={openPlans}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          title={t('profile.delete.question', { name })}
          description={t('profile.delete.description')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={deleteVehicle}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
