import { getToday } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

import type { DocumentBlock, LabelledValue, ShareableDocument, TableBlock } from './document';
import { DOCUMENT_STYLES } from './document-styles';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderTable({ columns, rows, rowNotes, totalRow }: TableBlock): string {
  const renderCells = (tag: 'th' | 'td', cells: string[]) =>
    columns
      .map(
        ({ content }, index) =>
          `<${tag} class="${content}">${escapeHtml(cells[index] ?? '')}</${tag}>`,
      )
      .join('');
  const labels = columns.map((column) => column.label);
  const renderRow = (row: string[], note: string | undefined) =>
    note
      ? `<tr class="annotated">${renderCells('td', row)}</tr><tr class="note"><td></td><td colspan="${columns.length - 1}">${escapeHtml(note)}</td></tr>`
      : `<tr>${renderCells('td', row)}</tr>`;
  const body = rows.map((row, index) => renderRow(row, rowNotes?.[index])).join('');
  const total = totalRow ? `<tr class="total">${renderCells('td', totalRow)}</tr>` : '';
  return `<table><thead><tr>${renderCells('th', labels)}</tr></thead><tbody>${body}${total}</tbody></table>`;
}

function renderFigure({ label, value }: LabelledValue): string {
  return `<div><small>${escapeHtml(label)}</small><b>${escapeHtml(value)}</b></div>`;
}

function renderFact({ label, value }: LabelledValue): string {
  return `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

function renderBlock(block: DocumentBlock): string {
  switch (block.type) {
    case 'heading':
      return `<h2>${escapeHtml(block.text)}</h2>`;
    case 'paragraph':
      return `<p>${escapeHtml(block.text)}</p>`;
    case 'notice':
      return `<p class="notice">${escapeHtml(block.text)}</p>`;
    case 'figures':
      return `<div class="figures">${block.items.map(renderFigure).join('')}</div>`;
    case 'facts':
      return `<table class="facts">${block.items.map(renderFact).join('')}</table>`;
    case 'list':
      return `<ul>${block.items.map((item) => `<li>${escapeHtml(item)}</li>`).join('')}</ul>`;
    case 'images':
      return block.dataUris.map((dataUri) => `<img alt="" src="${escapeHtml(dataUri)}">`).join('');
    case 'table':
      return renderTable(block);
  }
}

function renderHeaderDrawing(svg: string | undefined): string {
  return svg ? `<img alt="" src="data:image/svg+xml,${encodeURIComponent(svg)}">` : '';
}

/** The template of every PDF. It escapes all text. */
export function renderDocumentHtml(document: ShareableDocument, locale: Locale): string {
  const title = escapeHtml(document.title);
  const footer = locale.t('common.documentFooter', { date: locale.formatDate(getToday()) });
  return `<!doctype html>
<html lang="${locale.language}">
<head><meta charset="utf-8"><title>${title}</title><style>${DOCUMENT_STYLES}</style></head>
<body>
<header>${renderHeaderDrawing(document.headerSvg)}<b>RADSTAND</b><h1>${title}</h1><p>${escapeHtml(document.subtitle ?? '')}</p></header>
${document.blocks.map(renderBlock).join('\n')}
<footer>${footer}</footer>
</body>
</html>`;
}
