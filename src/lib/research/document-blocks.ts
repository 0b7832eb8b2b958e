import type { DocumentBlock } from '@/lib/documents/document';

/** Returns no blocks for an empty list. */
export function buildListSection(title: string, items: string[]): DocumentBlock[] {
  if (items.length === 0) return [];
  return [
    { type: 'heading', text: title },
    { type: 'list', items },
  ];
}
