import type { Control } from 'react-hook-form';

import type { AuditPlanFormValues, AuditPlanInput } from '@/lib/audits/audit-forms';
import { FormField } from '~/components/ui/form-field';
import { useLocale } from '~/lib/preferences';

interface PlanFieldsProps {
  control: Control<AuditPlanInput, unknown, AuditPlanFormValues>;
}

export function PlanFields({ control }: PlanFieldsProps) {
  const { t } = useLocale();
  return (
    <>
      <FormField control={control} name="title" label={t('audits.form.title')} />
      <div className="field-row">
        <FormField
          control={control}
          name="intervalDays"
          inputMode="numeric"
          label={`${t('audits.form.interval')} (${t('audits.form.intervalUnit')})`}
        />
        <FormField control={control} name="nextDue" type="date" label={t('audits.form.nextDue')} />
      </div>
      <FormField
        control={control}
        name="checklist"
        element="textarea"
        label={t('audits.form.checklist')}
        hint={t('audits.form.checklistHint')}
      />
    </>
  );
}
