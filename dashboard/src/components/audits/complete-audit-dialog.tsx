import { useState } from 'react';

import { type AuditPlanRow, completeAuditPlan } from '@/lib/api/generated';
import { type AuditCompletionValues, createAuditCompletionSchema } from '@/lib/audits/audit-forms';
import { getToday } from '@/lib/dates/calendar-date';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { FormDialog } from '~/components/ui/form-dialog';
import { FormField } from '~/components/ui/form-field';
import { VehicleHeading } from '~/components/vehicles/vehicle-heading';
import { useLocale } from '~/lib/preferences';
import { showToast } from '~/lib/toast';
import { useFleetStatus } from '~/lib/use-fleet-status';

import { ChecklistField } from './checklist-field';

export function CompleteAuditDialog({ plan, onClose }: { plan: AuditPlanRow; onClose(): void }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  // A retry repeats this id, so it cannot record the audit twice.
  const [resultId] = useState(() => crypto.randomUUID());
  const form = useSchemaForm(createAuditCompletionSchema(locale), {
    items: plan.checklist.map((label) => ({ label, isPassed: null })),
    date: getToday(),
    inspector: useFleetStatus().data?.organization?.memberName ?? '',
    note: '',
  });
  const { control } = form;

  async function saveResult(values: AuditCompletionValues) {
    const body = { ...values, id: resultId };
    const { data } = await completeAuditPlan({ path: { plan_id: plan.id }, body });
    showToast(t('audits.complete.saved', { date: formatDate(data.plan.nextDue) }));
  }

  return (
    <FormDialog title={plan.title} form={form} onSave={saveResult} onClose={onClose}>
      <VehicleHeading vehicle={plan.vehicle} />
      <ChecklistField control={control} />
      <div className="field-row">
        <FormField control={control} name="date" type="date" label={t('audits.complete.date')} />
        <FormField control={control} name="inspector" label={t('audits.complete.inspector')} />
      </div>
      <FormField
        control={control}
        name="note"
        element="textarea"
        label={t('audits.complete.note')}
      />
    </FormDialog>
  );
}
