import {
  BRAND_BACKGROUND_COLOR,
  BRAND_CORNER_RADIUS,
  BRAND_SHAPES,
  BRAND_VIEW_BOX_SIZE,
} from '@/components/brand/brandGeometry';
import { formatRupees } from '@/domain';

import { PAGE_STYLES } from './pageStyles';
import { computeColumnTotal, formatValue, mapRows } from './tableValues';
import type {
  CellValue,
  DocumentColumn,
  DocumentLocale,
  DocumentTable,
  ExportDocument,
} from './types';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const BRAND_MARK = `<svg width="44" height="44" viewBox="0 0 ${BRAND_VIEW_BOX_SIZE} ${BRAND_VIEW_BOX_SIZE}">
<rect width="100%" height="100%" rx="${BRAND_CORNER_RADIUS}" fill="${BRAND_BACKGROUND_COLOR}"/>
${BRAND_SHAPES.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`).join('')}</svg>`;

/** Every text of a document enters the markup here, where it is escaped. */
function renderText(tagName: string, text: string, attributes = ''): string {
  const escapedText = text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
  return `<${tagName}${attributes && ` ${attributes}`}>${escapedText}</${tagName}>`;
}

function renderTable(table: DocumentTable, locale: DocumentLocale): string {
  const { columns, marker } = table;

  function renderCell({ type, emphasis }: DocumentColumn, value: CellValue | null): string {
    const text = value === null ? '' : formatValue(type, value, locale);
    return renderText('td', text, `class="${type} ${emphasis ?? ''}"`);
  }

  const headerCells = columns.map(({ title, type }) => renderText('th', title, `class="${type}"`));
  const rows = mapRows(table, renderCell).map((cells) => `<tr class="data">${cells.join('')}</tr>`);
  if (marker) {
    const markerCell = renderText('td', marker.text, `colspan="${columns.length}"`);
    rows.splice(marker.rowIndex, 0, `<tr class="marker">${markerCell}</tr>`);
  }
  const totalCells = columns
    .slice(1)
    .map((column) => renderCell(column, computeColumnTotal(column)));
  // The totals are in `tbody`, because a `tfoot` repeats on every page.
  return `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>
${rows.join('\n')}
<tr class="totals">${renderText('td', locale.t('documents.total'))}${totalCells.join('')}</tr>
</tbody></table>`;
}

function renderBody(document: ExportDocument, locale: DocumentLocale): string {
  const { t } = locale;
  const details = document.details.map(
    ({ label, type, value }) =>
      `<div>${renderText('dt', label)}${renderText('dd', formatValue(type, value, locale))}</div>`,
  );
  const figures = document.figures.map(
    ({ label, amount, emphasis }) =>
      `<div>${renderText('dt', label)}${renderText('dd', formatRupees(amount), `class="${emphasis ?? ''}"`)}</div>`,
  );
  const [firstTable, ...otherTables] = document.tables.map((table) => {
    const heading = document.tables.length > 1 ? renderText('h2', table.title) : '';
    return heading + renderTable(table, locale);
  });
  const notes = [...document.notes, t('common.notAffiliated')].map((note) => renderText('p', note));
  return `<header>${BRAND_MARK}<div>${renderText('h1', document.title)}${renderText('p', t('documents.byline'))}</div></header>
<dl class="details">${details.join('')}</dl>
<dl class="figures">${figures.join('')}</dl>
${firstTable}
<aside>${notes.join('')}</aside>
${otherTables.join('\n')}`;
}

/** Returns a self-contained page to print. `loadFontStyles` supplies the fonts for its text. */
export async function renderHtml(
  document: ExportDocument,
  locale: DocumentLocale,
  loadFontStyles: (text: string) => Promise<string>,
): Promise<string> {
  const body = renderBody(document, locale);
  return `<!DOCTYPE html>
<html lang="${locale.languageCode}"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
${renderText('title', document.title)}
<style>${await loadFontStyles(body)}${PAGE_STYLES}</style>
</head><body>
${body}
</body></html>`;
}
