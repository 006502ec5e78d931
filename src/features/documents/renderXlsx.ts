import type { CellObject, WorkSheet } from 'xlsx';

import { loadXlsx } from './loadXlsx';
import { computeColumnTotal, formatValue, mapRows } from './tableValues';
import type { DocumentColumn, DocumentLocale, DocumentTable, ExportDocument } from './types';
import { createAlignedTextCell, createTextCell, createValueCell } from './xlsxCells';

type SheetRow = (CellObject | null)[];
type SheetSummary = Pick<ExportDocument, 'title' | 'details' | 'figures' | 'notes'>;

const BLANK_ROW: SheetRow = [];
const COLUMN_PADDING_CHARACTERS = 1;
const PAGE_MARGINS_INCHES = { left: 0.25, right: 0.25, top: 0.6, bottom: 0.6 };
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.।]) /;

/** Returns the column's total as a formula with its cached value. `firstRowNumber` is 1-based. */
function createTotalCell(table: DocumentTable, column: DocumentColumn, firstRowNumber: number) {
  const cell = createValueCell(column.type, computeColumnTotal(column) ?? '');
  const columnName = loadXlsx().utils.encode_col(table.columns.indexOf(column));
  const lastAddress = `${columnName}${firstRowNumber + column.cells.length - 1}`;
  const formula =
    column.total === 'sum' ? `SUM(${columnName}${firstRowNumber}:${lastAddress})` : lastAddress;
  return cell && { ...cell, f: formula };
}

function buildTableRows(
  table: DocumentTable,
  firstRowNumber: number,
  { t }: DocumentLocale,
): SheetRow[] {
  const totalCells = table.columns.map((column) => createTotalCell(table, column, firstRowNumber));
  return [
    table.columns.map(({ type, title }) => createAlignedTextCell(type, title)),
    ...mapRows(table, ({ type }, value) => createValueCell(type, value)),
    [createTextCell(t('documents.total')), ...totalCells.slice(1)],
  ];
}

/** Skips the marks above and below a Devanagari letter, which take no width. */
function countSpacingCharacters(text: string): number {
  return text.replace(/\p{Mn}/gu, '').length;
}

function listColumnWidths(table: DocumentTable, summary: SheetSummary, locale: DocumentLocale) {
  const { details, figures } = summary;
  const summaryTextsByColumn = [
    [...details, ...figures].map(({ label }) => label),
    [
      ...figures.map(({ amount }) => formatValue('amount', amount, locale)),
      // Text overflows into the empty cells beside it, but a number or date does not.
      ...details
        .filter(({ type }) => type !== 'text')
        .map(({ type, value }) => formatValue(type, value, locale)),
    ],
  ];
  return table.columns.map((column, index) => {
    const values = [...column.cells, computeColumnTotal(column)].filter((value) => value !== null);
    const maxLength = [
      column.title,
      ...values.map((value) => formatValue(column.type, value, locale)),
      ...(summaryTextsByColumn[index] ?? []),
    ].reduce((length, text) => Math.max(length, countSpacingCharacters(text)), 0);
    return { wch: maxLength + COLUMN_PADDING_CHARACTERS };
  });
}

function buildSheet(table: DocumentTable, summary: SheetSummary, locale: DocumentLocale) {
  const { t } = locale;
  const { title, details, figures, notes } = summary;
  const headingRows = [
    [createTextCell(t('documents.sheetTitle', { title }))],
    ...details.map(({ label, type, value }) => [
      createTextCell(label),
      createValueCell(type, value),
    ]),
    BLANK_ROW,
  ];
  const figureRowCount = figures.length > 0 ? figures.length + 1 : 0;
  const headerRowNumber = headingRows.length + figureRowCount + 1;
  const figureRows = figures.map(({ label, amount, sourceColumn }) => [
    createTextCell(label),
    sourceColumn
      ? createTotalCell(table, sourceColumn, headerRowNumber + 1)
      : createValueCell('amount', amount),
  ]);
  // A cell cannot wrap without a style, so each sentence takes its own row.
  const noteRows = [...notes, t('common.notAffiliated')]
    .flatMap((note) => note.split(SENTENCE_BOUNDARY_PATTERN))
    .map((sentence) => [createTextCell(sentence)]);

  const sheet: WorkSheet = loadXlsx().utils.aoa_to_sheet([
    ...headingRows,
    ...(figures.length > 0 ? [...figureRows, BLANK_ROW] : []),
    ...buildTableRows(table, headerRowNumber + 1, locale),
    BLANK_ROW,
    ...noteRows,
  ]);
  sheet['!cols'] = listColumnWidths(table, summary, locale);
  sheet['!margins'] = { ...PAGE_MARGINS_INCHES };
  return sheet;
}

/** Returns a workbook with one worksheet for each table. The first also has the summary. */
export function renderXlsx(document: ExportDocument, locale: DocumentLocale): Uint8Array {
  const { utils, write } = loadXlsx();
  const workbook = utils.book_new();
  workbook.Props = { Title: document.title, Author: locale.t('common.appName') };
  document.tables.forEach((table, index) => {
    const summary = index === 0 ? document : { ...document, details: [], figures: [], notes: [] };
    utils.book_append_sheet(workbook, buildSheet(table, summary, locale), table.title);
  });
  // Without `bookSST`, text is typed as a formula's result, which some viewers do not show.
  const buffer: ArrayBuffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true });
  return new Uint8Array(buffer);
}
