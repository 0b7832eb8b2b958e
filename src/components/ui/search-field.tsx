import { useState } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';

import { TextField } from './text-field';

interface SearchFieldProps {
  initialQuery: string;
  onSearch(query: string): void;
}

/** Holds its own text: a prop reaches a Dialog's content one render late, which moves the cursor. */
export function SearchField({ initialQuery, onSearch }: SearchFieldProps) {
  const { t } = useLocale();
  const [query, setQuery] = useState(initialQuery);

  function changeQuery(newQuery: string) {
    setQuery(newQuery);
    onSearch(newQuery);
  }

  return (
    <TextField
      label={t('common.search')}
      value={query}
      onChangeText={changeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
