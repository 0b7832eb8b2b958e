import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { FleetVehicleRow } from '@/components/fleet/fleet-vehicle-row';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { completeAuditPlan } from '@/lib/api/generated';
import { type AuditCompletionValues, createAuditCompletionSchema } from '@/lib/audits/audit-forms';
import type { VehicleAuditPlan } from '@/lib/audits/use-audits';
import { useDatabase } from '@/lib/database/database';
import { useToday } from '@/lib/dates/use-today';
import { showToast } from '@/lib/feedback/toast-store';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { storeRecords } from '@/lib/sync/record-storage';

import { AuditItemsField } from './audit-items-field';

export function AuditCompletionScreen({ plan }: { plan: VehicleAuditPlan }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const database = useDatabase();
  const memberName = useOrganization()?.memberName;
  // A retry after a lost response sends the same id, so it records no second result.
  const [resultId] = useState(() => randomUUID());
  const { control, handleSubmit } = useSchemaForm(createAuditCompletionSchema(locale), {
    items: plan.checklist.map((label) => ({ label, isPassed: null })),
    date: useToday(),
    inspector: memberName ?? '',
    note: '',
  });
  const { isDirty } = useFormState({ control });
  const write = useFleetMutation(async (values: AuditCompletionValues) => {
    const { data } = await completeAuditPlan({
      path: { plan_id: plan.id },
      body: { ...values, id: resultId },
    });
    storeRecords(database, 'auditPlan', [data.plan]);
    storeRecords(database, 'auditResult', [data.result]);
    showToast(t('audits.complete.saved', { date: formatDate(data.plan.nextDue) }));
  });
  const saveResult = handleSubmit(
    (values) => write.mutate(values),
    // The error below a long checklist can be outside the visible area.
    (errors) => errors.items && showToast(t('audits.complete.incomplete'), 'danger'),
  );

  return (
    <RecordFormScreen title={plan.title} isDirty={isDirty} write={write} onSave={saveResult}>
      <FleetVehicleRow vehicle={plan.vehicle} />
      <AuditItemsField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('audits.complete.note')}
        multiline
        optional
      />
      <FormTextField
        control={control}
        name="inspector"
        label={t('audits.complete.inspector')}
        autoCapitalize="words"
        optional
      />
      <FormDateField control={control} name="date" label={t('audits.complete.date')} />
    </RecordFormScreen>
  );
}
