import type { DocumentBlock, ShareableDocument } from './document';

function renderBlock(block: DocumentBlock): string {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
    case 'notice':
      return block.text;
    case 'figures':
    case 'facts':
      return block.items.map(({ label, value }) => `${label}: ${value}`).join('\n');
    case 'list':
      return block.items.map((item) => `• ${item}`).join('\n');
    case 'table':
      return [...block.rows, block.totalRow ?? []]
        .map((row) => row.filter(Boolean).join(' · '))
        .join('\n')
        .trim();
    case 'images':
      return '';
  }
}

/** Renders a document as a plain message, without its images. */
export function renderDocumentText({ title, subtitle, blocks }: ShareableDocument): string {
  return [title, subtitle, ...blocks.map(renderBlock)].filter(Boolean).join('\n\n');
}
