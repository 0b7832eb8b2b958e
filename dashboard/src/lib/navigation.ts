import { useSyncExternalStore } from 'react';

export const PAGE_NAMES = [
  'overview',
  'vehicles',
  'drivers',
  'trips',
  'costs',
  'damages',
  'audits',
  'exports',
] as const;

export type PageName = (typeof PAGE_NAMES)[number];

function subscribeToHash(onChange: () => void): () => void {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

export function buildPageHref(pageName: PageName, parameters: Record<string, string> = {}): string {
  const queryString = new URLSearchParams(parameters).toString();
  return `#/${pageName}${queryString && `?${queryString}`}`;
}

/** Reads an address such as #/trips?search=Golf. An unknown page is the overview. */
export function useRoute(): { pageName: PageName; parameters: URLSearchParams } {
  const [path, queryString] = useSyncExternalStore(subscribeToHash, () => location.hash).split('?');
  return {
    pageName: PAGE_NAMES.find((name) => buildPageHref(name) === path) ?? 'overview',
    parameters: new URLSearchParams(queryString),
  };
}
