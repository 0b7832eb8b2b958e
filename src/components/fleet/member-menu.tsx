import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import {
  type FleetMember,
  type FleetOrganization,
  removeMember,
  updateMember,
} from '@/lib/api/generated';
import { useAccount } from '@/lib/auth/use-account';
import { getMemberName } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';

import { FleetConfirmDialog } from './fleet-confirm-dialog';
import { RenameDialog } from './rename-dialog';

interface MemberMenuProps {
  member: FleetMember;
  organization: FleetOrganization;
}

export function MemberMenu({ member, organization }: MemberMenuProps) {
  const { t } = useLocale();
  const [dialogName, setDialogName] = useState<'rename' | 'role' | 'removal' | null>(null);
  const accountId = useAccount().id;
  // An admin leaves through the fleet's menu, because this screen needs their role.
  const isRoleFixed = member.userId === organization.ownerId || member.userId === accountId;
  const name = getMemberName(member);
  const path = { member_id: member.id };
  const otherRole = member.role === 'admin' ? 'driver' : 'admin';
  const roleAction = member.role === 'admin' ? 'demote' : 'promote';
  const removalAction = member.status === 'invited' ? 'withdraw' : 'remove';
  const closeDialog = () => setDialogName(null);

  const renameAction = {
    label: t('fleet.members.rename'),
    icon: Pencil,
    onPress: () => setDialogName('rename'),
  };
  const allActions = [
    renameAction,
    {
      label: t(`fleet.confirmations.${roleAction}.action`),
      icon: KeyRound,
      onPress: () => setDialogName('role'),
    },
    {
      label: t(`fleet.confirmations.${removalAction}.action`),
      icon: UserMinus,
      destructive: true,
      onPress: () => setDialogName('removal'),
    },
  ];

  return (
    <>
      <ActionMenu title={name} actions={isRoleFixed ? [renameAction] : allActions} />
      {dialogName === 'rename' && (
        <RenameDialog
          title={t('fleet.members.rename')}
          label={t('fleet.members.name')}
          initialName={member.name ?? ''}
          sendRequest={(newName) =>
            updateMember({ path, body: { name: newName, role: member.role } })
          }
          onClose={closeDialog}
        />
      )}
      {dialogName === 'role' && (
        <FleetConfirmDialog
          action={roleAction}
          name={name}
          sendRequest={() => updateMember({ path, body: { name: member.name, role: otherRole } })}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'removal' && (
        <FleetConfirmDialog
          action={removalAction}
          name={name}
          sendRequest={() => removeMember({ path }).then(navigateBack)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
