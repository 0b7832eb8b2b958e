import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import {
  deleteOrganization,
  type FleetOrganization,
  leaveOrganization,
  renameOrganization,
} from '@/lib/api/generated';
import { useAccount } from '@/lib/auth/use-account';
import { useEditableOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

import { FleetConfirmDialog } from './fleet-confirm-dialog';
import { RenameDialog } from './rename-dialog';

export function OrganizationMenu({ organization }: { organization: FleetOrganization }) {
  const { t } = useLocale();
  const [dialogName, setDialogName] = useState<'rename' | 'exit' | null>(null);
  const isOwner = useAccount().id === organization.ownerId;
  const isEditable = useEditableOrganization() !== null;
  const exitName = isOwner ? 'delete' : 'leave';
  const closeDialog = () => setDialogName(null);
  const renameAction = {
    label: t('fleet.rename'),
    icon: Pencil,
    onPress: () => setDialogName('rename'),
  };
  const exitAction = {
    label: t(`fleet.confirmations.${exitName}.action`),
    icon: isOwner ? Trash2 : LogOut,
    destructive: true,
    onPress: () => setDialogName('exit'),
  };

  return (
    <>
      <ActionMenu
        title={organization.name}
        actions={isEditable ? [renameAction, exitAction] : [exitAction]}
      />
      {dialogName === 'rename' && (
        <RenameDialog
          title={t('fleet.rename')}
          label={t('fleet.setup.name')}
          initialName={organization.name}
          sendRequest={(name) => renameOrganization({ body: { name } })}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'exit' && (
        <FleetConfirmDialog
          action={exitName}
          name={organization.name}
          sendRequest={() => (isOwner ? deleteOrganization() : leaveOrganization())}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
