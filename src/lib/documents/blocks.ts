import type { DocumentBlock, LabelledValue, OptionalLabelledValue } from './document';

/** Returns no blocks for an empty list. */
export function buildListSection(title: string, items: string[]): DocumentBlock[] {
  if (items.length === 0) return [];
  return [
    { type: 'heading', text: title },
    { type: 'list', items },
  ];
}

export function omitEmptyValues(items: OptionalLabelledValue[]): LabelledValue[] {
  return items.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}
