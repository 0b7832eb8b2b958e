import { type Control, useWatch } from 'react-hook-form';

import {
  type InvitationInput,
  type InvitationValues,
  MEMBER_ROLES,
} from '@/lib/fleet/invitation-form';
import { PickerField } from '~/components/picker/picker-field';
import { FormField } from '~/components/ui/form-field';
import { useLocale } from '~/lib/preferences';

interface MemberFieldsProps {
  control: Control<InvitationInput, unknown, InvitationValues>;
  isOwner?: boolean;
}

export function MemberFields({ control, isOwner }: MemberFieldsProps) {
  const { t } = useLocale();
  const selectedRole = useWatch({ control, name: 'role' });
  return (
    <>
      <div className="field-row">
        <FormField
          control={control}
          name="name"
          label={`${t('fleet.members.name')} (${t('forms.optional')})`}
          hint={t('fleet.members.nameHint')}
          autoComplete="off"
        />
        <FormField
          control={control}
          name="role"
          element="select"
          label={t('fleet.members.role')}
          hint={t(`fleet.roleHints.${selectedRole}`)}
          disabled={isOwner}
        >
          {MEMBER_ROLES.map((role) => (
            <option key={role} value={role}>
              {t(`fleet.roles.${role}`)}
            </option>
          ))}
        </FormField>
      </div>
      <PickerField
        control={control}
        name="vehicleIds"
        source="vehicles"
        label={t('fleet.vehicles')}
      />
    </>
  );
}
