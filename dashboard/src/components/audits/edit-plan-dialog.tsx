import { type AuditPlanRow, deleteAuditPlan, updateAuditPlan } from '@/lib/api/generated';
import { buildAuditPlanInput, createAuditPlanSchema } from '@/lib/audits/audit-forms';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { DeleteButton } from '~/components/ui/delete-button';
import { FormDialog } from '~/components/ui/form-dialog';
import { VehicleHeading } from '~/components/vehicles/vehicle-heading';
import { useLocale } from '~/lib/preferences';

import { PlanFields } from './plan-fields';

export function EditPlanDialog({ plan, onClose }: { plan: AuditPlanRow; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const input = buildAuditPlanInput({ ...plan, vehicleId: plan.vehicle.id });
  const form = useSchemaForm(createAuditPlanSchema(locale), input);
  const path = { plan_id: plan.id };

  const deleteButton = (
    <DeleteButton
      title={t('audits.delete.title')}
      description={t('audits.delete.description')}
      confirmLabel={t('common.delete')}
      onDelete={() => deleteAuditPlan({ path })}
      onDeleted={onClose}
    />
  );
  return (
    <FormDialog
      title={t('audits.edit')}
      form={form}
      secondaryActions={deleteButton}
      onSave={(body) => updateAuditPlan({ path, body })}
      onClose={onClose}
    >
      <VehicleHeading vehicle={plan.vehicle} />
      <PlanFields control={form.control} />
    </FormDialog>
  );
}
