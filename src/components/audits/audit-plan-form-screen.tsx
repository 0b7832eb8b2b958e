import Scale from 'lucide-react-native/icons/scale';
import { useFormState } from 'react-hook-form';

import { FormVehiclesField } from '@/components/fleet/form-vehicles-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { Notice } from '@/components/ui/notice';
import { type AuditTemplate, createAuditPlans, updateAuditPlan } from '@/lib/api/generated';
import {
  type AuditPlanFormValues,
  type AuditPlanInput,
  createAuditPlanSchema,
} from '@/lib/audits/audit-forms';
import { useDatabase } from '@/lib/database/database';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { storeRecords } from '@/lib/sync/record-storage';

interface AuditPlanFormScreenProps {
  /** Undefined for a new plan. */
  planId?: string;
  template: AuditTemplate | null;
  input: AuditPlanInput;
}

export function AuditPlanFormScreen({ planId, template, input }: AuditPlanFormScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const database = useDatabase();
  const { control, handleSubmit } = useSchemaForm(createAuditPlanSchema(locale), input);
  const { isDirty } = useFormState({ control });
  const write = useFleetMutation(async (values: AuditPlanFormValues) => {
    const plans = planId
      ? [(await updateAuditPlan({ path: { plan_id: planId }, body: values })).data]
      : (await createAuditPlans({ body: { ...values, template } })).data;
    storeRecords(database, 'auditPlan', plans);
  });

  return (
    <RecordFormScreen
      title={t(planId ? 'audits.edit' : 'audits.add')}
      isDirty={isDirty}
      write={write}
      onSave={handleSubmit((values) => write.mutate(values))}
    >
      {template && <Notice icon={Scale} message={t(`audits.templates.${template}.basis`)} />}
      <FormTextField control={control} name="title" label={t('audits.form.title')} />
      {!planId && <FormVehiclesField control={control} name="vehicleIds" />}
      <FormTextField
        control={control}
        name="intervalDays"
        label={t('audits.form.interval')}
        unit={t('audits.form.intervalUnit')}
        inputMode="numeric"
      />
      <FormDateField control={control} name="nextDue" label={t('audits.form.nextDue')} />
      <FormTextField
        control={control}
        name="checklist"
        label={t('audits.form.checklist')}
        hint={t('audits.form.checklistHint')}
        multiline
        numberOfLines={10}
      />
    </RecordFormScreen>
  );
}
