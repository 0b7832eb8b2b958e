import { type Control, useController } from 'react-hook-form';

import type { AuditCompletionInput, AuditCompletionValues } from '@/lib/audits/audit-forms';
import { Button } from '~/components/ui/button';
import { FieldGroup } from '~/components/ui/field-group';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { useLocale } from '~/lib/preferences';

interface ChecklistFieldProps {
  control: Control<AuditCompletionInput, unknown, AuditCompletionValues>;
}

export function ChecklistField({ control }: ChecklistFieldProps) {
  const { t } = useLocale();
  const {
    field: { ref, value: items, onChange },
    fieldState,
  } = useController({ control, name: 'items' });
  const options = [
    { value: true, label: t('audits.complete.passed') },
    { value: false, label: t('audits.complete.failed') },
  ];

  function passRemainingItems() {
    onChange(items.map((item) => ({ ...item, isPassed: item.isPassed ?? true })));
  }

  return (
    <FieldGroup
      ref={ref}
      label={t('audits.form.checklist')}
      error={fieldState.error?.message}
      accessory={
        <Button icon="check" onClick={passRemainingItems}>
          {t('audits.complete.passRemaining')}
        </Button>
      }
    >
      <ul className="list checklist">
        {items.map(({ label, isPassed }, index) => (
          <li key={index} data-passed={isPassed}>
            <span className="grow">{label}</span>
            <SegmentedControl
              label={label}
              options={options}
              value={isPassed}
              onChange={(value) => onChange(items.with(index, { label, isPassed: value }))}
            />
          </li>
        ))}
      </ul>
    </FieldGroup>
  );
}
