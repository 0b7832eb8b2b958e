import { useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { OptionStrip } from '@/components/ui/option-strip';
import type { MaintenanceTemplate } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildTemplateInput, type ItemForm } from '@/lib/maintenance/item-form';
import { getItemIcon, TEMPLATE_NAMES } from '@/lib/maintenance/templates';

interface TemplateFieldProps {
  form: ItemForm;
  mileageKm: number | null;
}

export function TemplateField({ form, mileageKm }: TemplateFieldProps) {
  const locale = useLocale();
  const label = locale.t('maintenance.form.template');
  const selectedTemplate = useWatch({ control: form.control, name: 'template' });
  const options = TEMPLATE_NAMES.map((value) => ({
    value,
    label: locale.t(`maintenance.templates.${value}`),
    icon: getItemIcon(value),
  }));

  function applyTemplate(template: MaintenanceTemplate) {
    const input = buildTemplateInput(template, { date: getToday(), mileageKm }, locale);
    form.reset(input, { keepDefaultValues: true });
  }

  return (
    <Field
      label={label}
      hint={selectedTemplate ? locale.t('maintenance.form.templateHint') : undefined}
    >
      <OptionStrip
        label={label}
        options={options}
        value={selectedTemplate}
        onChange={applyTemplate}
      />
    </Field>
  );
}
