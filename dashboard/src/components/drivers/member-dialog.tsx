import { type DriverRow, removeMember, updateMember } from '@/lib/api/generated';
import { saveAssignments } from '@/lib/fleet/assignments';
import { createInvitationSchema, type InvitationValues } from '@/lib/fleet/invitation-form';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { getIds } from '@/lib/ids';
import { DeleteButton } from '~/components/ui/delete-button';
import { FormDialog } from '~/components/ui/form-dialog';
import { useLocale } from '~/lib/preferences';
import { useFleetStatus } from '~/lib/use-fleet-status';

import { MemberCell } from './member-cell';
import { MemberFields } from './member-fields';
import { PendingInvitation } from './pending-invitation';

export function MemberDialog({ member, onClose }: { member: DriverRow; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const isOwner = member.userId === useFleetStatus().data?.organization?.ownerId;
  const removal = member.status === 'invited' ? 'withdraw' : 'remove';
  const textValues = { name: member.name ?? member.email };
  const path = { member_id: member.id };
  const form = useSchemaForm(createInvitationSchema(locale), {
    email: member.email,
    name: member.name ?? '',
    role: member.role,
    vehicleIds: getIds(member.vehicles),
  });

  async function saveMember({ name, role, vehicleIds }: InvitationValues) {
    // Admins who make themselves drivers can assign nothing afterwards.
    await saveAssignments(getIds(member.vehicles), vehicleIds, (id) => ({
      ...path,
      vehicle_id: id,
    }));
    await updateMember({ path, body: { name, role } });
  }

  const removeButton = (
    <DeleteButton
      title={t(`fleet.confirmations.${removal}.title`, textValues)}
      description={t(`fleet.confirmations.${removal}.description`, textValues)}
      confirmLabel={t(`fleet.confirmations.${removal}.action`)}
      onDelete={() => removeMember({ path })}
      onDeleted={onClose}
    />
  );
  return (
    <FormDialog
      title={t('dashboard.drivers.edit')}
      form={form}
      secondaryActions={!isOwner && removeButton}
      onSave={saveMember}
      onClose={onClose}
    >
      <MemberCell member={member} />
      {member.status === 'invited' && <PendingInvitation member={member} />}
      <MemberFields control={form.control} isOwner={isOwner} />
    </FormDialog>
  );
}
