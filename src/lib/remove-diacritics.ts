/** Also replaces "ß", which has no decomposition. */
export function removeDiacritics(text: string): string {
  return text
    .replaceAll('ß', 'ss')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
}
