import { inviteMember } from '@/lib/api/generated';
import {
  createInvitationSchema,
  EMPTY_INVITATION,
  type InvitationValues,
} from '@/lib/fleet/invitation-form';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { FormDialog } from '~/components/ui/form-dialog';
import { FormField } from '~/components/ui/form-field';
import { useLocale } from '~/lib/preferences';
import { showToast } from '~/lib/toast';

import { MemberFields } from './member-fields';

export function InviteDialog({ onClose }: { onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const form = useSchemaForm(createInvitationSchema(locale), EMPTY_INVITATION);

  async function sendInvitation(body: InvitationValues) {
    await inviteMember({ body });
    showToast(t('fleet.members.sent'));
  }

  return (
    <FormDialog
      title={t('fleet.members.invite')}
      form={form}
      submitLabel={t('fleet.members.send')}
      onSave={sendInvitation}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="email"
        type="email"
        autoComplete="off"
        label={t('fleet.members.email')}
        hint={t('fleet.members.inviteHint')}
      />
      <MemberFields control={form.control} />
    </FormDialog>
  );
}
