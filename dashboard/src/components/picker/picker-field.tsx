import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Button } from '~/components/ui/button';
import { ErrorNotice } from '~/components/ui/error-notice';
import { FieldGroup } from '~/components/ui/field-group';
import type { ControlledProps } from '~/components/ui/form-field';
import { SearchField } from '~/components/ui/search-field';
import { useLocale } from '~/lib/preferences';
import { useDebouncedValue } from '~/lib/use-debounced-value';

import { PickerOptions } from './picker-options';
import { fetchAllOptions, type PickerSource } from './picker-sources';

/** Edits a list of vehicle ids or member ids. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  source,
}: ControlledProps<Values, Output> & { source: PickerSource }) {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const selectedIds: string[] = value;
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const selectAll = useMutation({
    mutationFn: () => fetchAllOptions(source, search),
    onSuccess: (options) =>
      onChange([...new Set([...selectedIds, ...options.map(({ id }) => id)])]),
  });

  function toggleId(id: string) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <FieldGroup
      ref={ref}
      label={label}
      error={fieldState.error?.message}
      accessory={<small>{t('dashboard.picker.selected', { count: selectedIds.length })}</small>}
    >
      <div className="picker row">
        <SearchField label={t(`dashboard.${source}.search`)} value={search} onChange={setSearch} />
        <Button isLoading={selectAll.isPending} onClick={() => selectAll.mutate()}>
          {t('dashboard.picker.all')}
        </Button>
        <Button onClick={() => onChange([])}>{t('dashboard.picker.none')}</Button>
      </div>
      <ErrorNotice error={selectAll.error} />
      <PickerOptions
        source={source}
        search={debouncedSearch}
        selectedIds={selectedIds}
        onToggle={toggleId}
      />
    </FieldGroup>
  );
}
