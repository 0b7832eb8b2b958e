import { useLocale } from '@/lib/i18n/use-locale';

import { Dialog } from './dialog';
import type { OptionValue, SelectionProps } from './option';
import { OptionList } from './option-list';
import { SearchField } from './search-field';
import { ShowMoreButton } from './show-more-button';
import { Text } from './text';
import { OPTION_PAGE_SIZE, useOptionSearch } from './use-option-search';

interface OptionDialogProps<Value extends OptionValue> extends SelectionProps<Value> {
  title: string;
  /** Also called when an option is selected. */
  onClose(): void;
}

export function OptionDialog<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionDialogProps<Value>) {
  const { t } = useLocale();
  const { query, setQuery, matches, visibleMatches, showMore } = useOptionSearch(options);

  function selectOption(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      {options.length > OPTION_PAGE_SIZE && (
        <SearchField initialQuery={query} onSearch={setQuery} />
      )}
      {matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
      <OptionList options={visibleMatches} value={value} onChange={selectOption} />
      {matches.length > visibleMatches.length && <ShowMoreButton onPress={showMore} />}
    </Dialog>
  );
}
