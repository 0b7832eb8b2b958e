import { useState } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';
import { MIN_SEARCHABLE_COUNT } from '@/lib/search';

import { Button } from './button';
import { CheckboxRow } from './checkbox-row';
import { Dialog } from './dialog';
import { ErrorNotice } from './error-notice';
import { List } from './list';
import type { Option } from './option';
import { SearchField } from './search-field';
import { ShowMoreButton } from './show-more-button';
import { Text } from './text';
import { useOptionSearch } from './use-option-search';

interface MultiSelectDialogProps {
  title: string;
  options: Option<string>[];
  initialValues: string[];
  loading?: boolean;
  error?: Error | null;
  onSave(values: string[]): void;
  onClose(): void;
}

export function MultiSelectDialog({
  title,
  options,
  initialValues,
  loading,
  error = null,
  onSave,
  onClose,
}: MultiSelectDialogProps) {
  const { t } = useLocale();
  const [values, setValues] = useState(initialValues);
  const { query, setQuery, matches, visibleMatches, showMore } = useOptionSearch(options);
  const matchedValues = matches.map(({ value }) => value);

  function setChecked(changedValues: string[], isChecked: boolean) {
    const otherValues = values.filter((value) => !changedValues.includes(value));
    setValues(isChecked ? [...otherValues, ...changedValues] : otherValues);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.done')} loading={loading} onPress={() => onSave(values)} />
        </>
      }
    >
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField initialQuery={query} onSearch={setQuery} />
      )}
      {matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
      <List>
        {matches.length > 2 && (
          <CheckboxRow
            label={t('common.selectAll')}
            checked={matchedValues.every((value) => values.includes(value))}
            onChange={(isChecked) => setChecked(matchedValues, isChecked)}
          />
        )}
        {visibleMatches.map(({ value, label, description }) => (
          <CheckboxRow
            key={value}
            label={label}
            description={description}
            checked={values.includes(value)}
            onChange={(isChecked) => setChecked([value], isChecked)}
          />
        ))}
      </List>
      {matches.length > visibleMatches.length && <ShowMoreButton onPress={showMore} />}
    </Dialog>
  );
}
