import { formatRupees } from '@/domain';

import type { CellValue, DocumentColumn, DocumentLocale, DocumentTable, ValueType } from './types';

export function formatValue(type: ValueType, value: CellValue, locale: DocumentLocale): string {
  if (typeof value === 'string') {
    return type === 'date' ? locale.dateFormatter.formatDate(value) : value;
  }
  if (type === 'amount') return formatRupees(value);
  return type === 'percent' ? `${value}%` : String(value);
}

/** Returns `null` for a column without a total. */
export function computeColumnTotal({ cells, total }: DocumentColumn): CellValue | null {
  if (total === undefined) return null;
  if (total === 'last') return cells.at(-1) ?? null;
  return cells.filter((cell) => typeof cell === 'number').reduce((sum, cell) => sum + cell, 0);
}

/** Transposes the table's columns into rows, converting each cell with `convertCell`. */
export function mapRows<Result>(
  { columns }: DocumentTable,
  convertCell: (column: DocumentColumn, value: CellValue) => Result,
): Result[][] {
  return Array.from({ length: columns[0]?.cells.length ?? 0 }, (_, rowIndex) =>
    columns.map((column) => convertCell(column, column.cells[rowIndex] ?? '')),
  );
}
