import { removeDiacritics } from '@/lib/remove-diacritics';

const MAX_BASE_NAME_LENGTH = 60;

/** Builds a name that is valid in a file URI on every platform, from any title. */
export function buildFileName(title: string, extension: string): string {
  const words = removeDiacritics(title).match(/[A-Za-z0-9]+/g) ?? [];
  return `${['Radstand', ...words].join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
