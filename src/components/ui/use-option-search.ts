import { useState } from 'react';

import { matchesSearch } from '@/lib/search';

import type { Option, OptionValue } from './option';

// A dialog's list is not virtualized.
export const OPTION_PAGE_SIZE = 30;

export function useOptionSearch<Value extends OptionValue>(options: readonly Option<Value>[]) {
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(OPTION_PAGE_SIZE);
  const matches = options.filter(({ label, description }) =>
    matchesSearch([label, description], query),
  );
  return {
    query,
    setQuery,
    matches,
    visibleMatches: matches.slice(0, visibleCount),
    showMore: () => setVisibleCount(visibleCount + OPTION_PAGE_SIZE),
  };
}
