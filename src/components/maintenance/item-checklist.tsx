import { type FieldValues, useController } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Field } from '@/components/ui/field';
import { List } from '@/components/ui/list';
import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDueLimits } from '@/lib/maintenance/format-due';

/** The field's value is the list of the ticked items' ids. */
export function ItemChecklist<Values extends FieldValues, Output>({
  control,
  name,
  label,
  items,
}: ControlledProps<Values, Output> & { label: string; items: MaintenanceItem[] }) {
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name });
  const selectedIds: string[] = field.value;

  function setSelected(itemId: string, isSelected: boolean) {
    field.onChange(
      isSelected ? [...selectedIds, itemId] : selectedIds.filter((id) => id !== itemId),
    );
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <List bordered>
        {items.map((item) => (
          <CheckboxRow
            key={item.id}
            label={item.title}
            description={formatDueLimits(item, locale)}
            checked={selectedIds.includes(item.id)}
            onChange={(isSelected) => setSelected(item.id, isSelected)}
          />
        ))}
      </List>
    </Field>
  );
}
