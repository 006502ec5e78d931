import type { CellObject, WorkSheet } from 'xlsx';

import { loadXlsx } from './loadXlsx';
import { computeColumnTotal, formatValue, mapRows } from './tableValues';
import type { DocumentColumn, DocumentLocale, DocumentTable, ExportDocument } from './types';
import { createAlignedTextCell, createTextCell, createValueCell } from './xlsxCells';

type SheetRow = (CellObject | null)[];

const BLANK_ROW: SheetRow = [];
const COLUMN_PADDING_CHARACTERS = 2;
const PAGE_MARGINS_INCHES = { left: 0.4, right: 0.4, top: 0.6, bottom: 0.6 };
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.।]) /;

/** Returns the column's total as a formula with its cached value. `firstRow` is 1-based. */
function createTotalCell(table: DocumentTable, column: DocumentColumn, firstRow: number) {
  const cell = createValueCell(column.type, computeColumnTotal(column) ?? '');
  const columnName = loadXlsx().utils.encode_col(table.columns.indexOf(column));
  const lastAddress = `${columnName}${firstRow + column.cells.length - 1}`;
  const f = column.total === 'sum' ? `SUM(${columnName}${firstRow}:${lastAddress})` : lastAddress;
  return cell && { ...cell, f };
}

function buildTableRows(table: DocumentTable, firstRow: number, { t }: DocumentLocale): SheetRow[] {
  const totalCells = table.columns.map((column) => createTotalCell(table, column, firstRow));
  return [
    table.columns.map(({ type, title }) => createAlignedTextCell(type, title)),
    ...mapRows(table, ({ type }, value) => createValueCell(type, value)),
    [createTextCell(t('documents.total')), ...totalCells.slice(1)],
  ];
}

/** Returns the length of the column's longest text, with the summary cells that stand above it. */
function measureColumn(column: DocumentColumn, summaryTexts: string[], locale: DocumentLocale) {
  const values = [...column.cells, computeColumnTotal(column)].filter((value) => value !== null);
  const valueTexts = values.map((value) => formatValue(column.type, value, locale));
  const texts = [column.title, ...valueTexts, ...summaryTexts];
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

function buildSheet(document: ExportDocument, table: DocumentTable, locale: DocumentLocale) {
  const { t } = locale;
  const { details, figures } =
    table === document.tables[0] ? document : { details: [], figures: [] };
  const headingRows = [
    [createTextCell(t('documents.sheetTitle', { title: document.title }))],
    ...details.map(({ label, type, value }) => [
      createTextCell(label),
      createValueCell(type, value),
    ]),
    BLANK_ROW,
  ];
  const figureRowCount = figures.length > 0 ? figures.length + 1 : 0;
  const headerRow = headingRows.length + figureRowCount + 1;
  const figureRows = figures.map(({ label, amount, sourceColumn }) => [
    createTextCell(label),
    sourceColumn
      ? createTotalCell(table, sourceColumn, headerRow + 1)
      : createValueCell('amount', amount),
  ]);
  // A cell cannot wrap without a style, so each sentence takes its own row.
  const noteRows = [...document.notes, t('common.notAffiliated')]
    .flatMap((note) => note.split(SENTENCE_BOUNDARY_PATTERN))
    .map((sentence) => [createTextCell(sentence)]);

  const sheet: WorkSheet = loadXlsx().utils.aoa_to_sheet([
    ...headingRows,
    ...(figures.length > 0 ? [...figureRows, BLANK_ROW] : []),
    ...buildTableRows(table, headerRow + 1, locale),
    BLANK_ROW,
    ...noteRows,
  ]);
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
  sheet['!cols'] = table.columns.map((column, index) => ({
    wch:
      measureColumn(column, summaryTextsByColumn[index] ?? [], locale) + COLUMN_PADDING_CHARACTERS,
  }));
  sheet['!margins'] = { ...PAGE_MARGINS_INCHES };
  return sheet;
}

/** Returns a workbook with one worksheet for each table. The first also has the summary. */
export function renderXlsx(document: ExportDocument, locale: DocumentLocale): Uint8Array {
  const { utils, write } = loadXlsx();
  const workbook = utils.book_new();
  workbook.Props = { Title: document.title, Author: locale.t('common.appName') };
  for (const table of document.tables) {
    utils.book_append_sheet(workbook, buildSheet(document, table, locale), table.title);
  }
  // Without `bookSST`, text is typed as a formula's result, which Numbers and iOS previews drop.
  const buffer: ArrayBuffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true });
  return new Uint8Array(buffer);
}
