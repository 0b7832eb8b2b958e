import Building2 from 'lucide-react-native/icons/building-2';
import Gauge from 'lucide-react-native/icons/gauge';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { FleetConfirmDialog } from '@/components/fleet/fleet-confirm-dialog';
import { LogDeletionNotice } from '@/components/trips/log-deletion-notice';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { moveVehicleToFleet } from '@/lib/api/generated';
import { useEditableOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordDeletion, useRecordUpdate } from '@/lib/sync/use-record-mutations';
import { getVehicleName } from '@/lib/vehicles/names';
import { openUnlimitedPlan, openVehicleEditor } from '@/lib/vehicles/navigation';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { FREE_VEHICLE_LIMIT, useIsVehicleLimitReached } from '@/lib/vehicles/vehicle-limit';

import { MileageDialog } from './mileage-dialog';

type DialogName = 'mileage' | 'sell' | 'limit' | 'move' | 'delete';

export function VehicleMenu({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const isLimitReached = useIsVehicleLimitReached() && vehicle.role === 'owner';
  const { mutate: updateVehicle } = useRecordUpdate('vehicle', vehicle);
  const { mutate: deleteVehicle } = useRecordDeletion('vehicle');
  const organization = useEditableOrganization();
  // The server can move only a vehicle that has synced.
  const canMove = organization !== null && vehicle.ownerId !== null;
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
    openUnlimitedPlan();
  }

  const moveAction = {
    label: t('fleet.confirmations.move.action'),
    icon: Building2,
    onPress: () => setDialogName('move'),
  };
  const actions: MenuAction[] = [
    { label: t('profile.edit'), icon: Pencil, onPress: () => openVehicleEditor(vehicle.id) },
    { label: t('profile.mileage.update'), icon: Gauge, onPress: () => setDialogName('mileage') },
    vehicle.isSold
      ? { label: t('profile.sold.undo'), icon: Undo2, onPress: markAsUnsold }
      : { label: t('profile.sold.action'), icon: Handshake, onPress: () => setDialogName('sell') },
    ...(canMove ? [moveAction] : []),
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
      {dialogName === 'move' && organization && (
        <FleetConfirmDialog
          action="move"
          name={organization.name}
          sendRequest={() => moveVehicleToFleet({ path: { vehicle_id: vehicle.id } })}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          title={t('profile.delete.question', { name })}
          description={t('profile.delete.description')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => deleteVehicle(vehicle.id)}
          onClose={closeDialog}
        >
          <LogDeletionNotice vehicle={vehicle} />
        </ConfirmDialog>
      )}
    </>
  );
}
