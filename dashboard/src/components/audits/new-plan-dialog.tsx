import { useState } from 'react';

import { type AuditTemplate, createAuditPlans } from '@/lib/api/generated';
import { buildAuditTemplateInput, createAuditPlanSchema } from '@/lib/audits/audit-forms';
import { AUDIT_TEMPLATES } from '@/lib/audits/templates';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { PickerField } from '~/components/picker/picker-field';
import { FormDialog } from '~/components/ui/form-dialog';
import { Select } from '~/components/ui/select';
import { useLocale } from '~/lib/preferences';

import { PlanFields } from './plan-fields';

export function NewPlanDialog({ onClose }: { onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const [template, setTemplate] = useState<AuditTemplate | null>('safety_check');
  const form = useSchemaForm(
    createAuditPlanSchema(locale),
    buildAuditTemplateInput(template, [], locale),
  );
  const templateLabel = t('audits.form.chooseTemplate');
  const templateOptions = [
    ...AUDIT_TEMPLATES.map((value) => ({ value, label: t(`audits.templates.${value}.title`) })),
    { value: null, label: t('audits.form.custom') },
  ];

  function applyTemplate(newTemplate: AuditTemplate | null) {
    setTemplate(newTemplate);
    const input = buildAuditTemplateInput(newTemplate, form.getValues('vehicleIds'), locale);
    form.reset(input, { keepDefaultValues: true });
  }

  return (
    <FormDialog
      title={t('audits.add')}
      form={form}
      isWide
      onSave={(values) => createAuditPlans({ body: { ...values, template } })}
      onClose={onClose}
    >
      <div className="field-row">
        <div className="stack">
          <div className="field">
            {templateLabel}
            <Select
              label={templateLabel}
              options={templateOptions}
              value={template}
              onChange={applyTemplate}
            />
            <small>
              {t(template ? `audits.templates.${template}.basis` : 'audits.form.customHint')}
            </small>
          </div>
          <PickerField
            control={form.control}
            name="vehicleIds"
            source="vehicles"
            label={t('fleet.vehicles')}
          />
        </div>
        <div className="stack">
          <PlanFields control={form.control} />
        </div>
      </div>
    </FormDialog>
  );
}
