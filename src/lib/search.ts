import { removeDiacritics } from './remove-diacritics';

/** A shorter list needs no search field. */
export const MIN_SEARCHABLE_COUNT = 9;

function normalizeText(text: string): string {
  return removeDiacritics(text.toLowerCase()).replace(/[\s-]/g, '');
}

/** Ignores case, accents, spaces and hyphens, so "m-bh101" finds "M BH 101". */
export function matchesSearch(texts: (string | null | undefined)[], query: string): boolean {
  return normalizeText(texts.join('')).includes(normalizeText(query));
}
