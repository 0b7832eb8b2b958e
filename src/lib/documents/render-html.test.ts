import { locales } from '@/lib/i18n/locale';

import type { DocumentBlock } from './document';
import { renderDocumentHtml } from './render-html';

const MARKUP = '"><script>';

it('escapes the title and subtitle', () => {
  const html = renderDocumentHtml({ title: MARKUP, subtitle: MARKUP, blocks: [] }, locales.de);

  expect(html).not.toContain('<script>');
});

it.each<DocumentBlock>([
  { type: 'heading', text: MARKUP },
  { type: 'paragraph', text: MARKUP },
  { type: 'notice', text: MARKUP },
  { type: 'figures', items: [{ label: MARKUP, value: MARKUP }] },
  { type: 'facts', items: [{ label: MARKUP, value: MARKUP }] },
  { type: 'list', items: [MARKUP] },
  { type: 'images', dataUris: [MARKUP] },
  {
    type: 'table',
    columns: [{ label: MARKUP, content: 'text' }],
    rows: [[MARKUP]],
    totalRow: [MARKUP],
  },
])('escapes the text of a $type block', (block) => {
  const html = renderDocumentHtml({ title: 'Golf', blocks: [block] }, locales.de);

  expect(html).toContain('&#34;&#62;&#60;script&#62;');
  expect(html).not.toContain('<script>');
});
