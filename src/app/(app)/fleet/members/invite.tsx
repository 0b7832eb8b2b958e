import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useFormState, useWatch } from 'react-hook-form';

import { FormVehiclesField } from '@/components/fleet/form-vehicles-field';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormEmailField } from '@/components/forms/form-email-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { type InvitationRequest, inviteMember } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toast-store';
import { useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import {
  createInvitationSchema,
  EMPTY_INVITATION,
  MEMBER_ROLES,
} from '@/lib/fleet/invitation-form';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { useNavigateBackWhen } from '@/lib/navigation';

export default function InviteScreen() {
  const locale = useLocale();
  const { t } = locale;
  const fleet = useAdminFleet();
  const hasVehicles = useFleetVehicles().length > 0;
  const { control, handleSubmit } = useSchemaForm(createInvitationSchema(locale), EMPTY_INVITATION);
  const { isDirty } = useFormState({ control });
  const role = useWatch({ control, name: 'role' });
  const invitation = useFleetMutation(async (body: InvitationRequest) => {
    await inviteMember({ body });
    showToast(t('fleet.members.sent'));
  });
  const submitForm = handleSubmit((values) => invitation.mutate(values));
  useNavigateBackWhen(invitation.isSuccess);
  if (!fleet) return <MissingFleetScreen />;

  return (
    <Screen
      title={t('fleet.members.invite')}
      footer={
        <>
          <ErrorNotice error={invitation.error} />
          <Button
            label={t('fleet.members.send')}
            icon={Send}
            loading={invitation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fleet.members.name')}
        hint={t('fleet.members.nameHint')}
        autoCapitalize="words"
        optional
      />
      <FormEmailField
        control={control}
        name="email"
        label={t('fleet.members.email')}
        onSubmitEditing={submitForm}
      />
      <FormChoiceField
        control={control}
        name="role"
        label={t('fleet.members.role')}
        hint={t(`fleet.roleHints.${role}`)}
        variant="segments"
        options={MEMBER_ROLES.map((value) => ({ value, label: t(`fleet.roles.${value}`) }))}
      />
      {hasVehicles && <FormVehiclesField control={control} name="vehicleIds" optional />}
      <Notice icon={Mail} message={t('fleet.members.inviteHint')} />
      <DiscardGuard hasUnsavedChanges={isDirty && !invitation.isSuccess} />
    </Screen>
  );
}
