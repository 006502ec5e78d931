import type { TFunction } from 'i18next';

import type { Rupees } from '@/domain';
import type { DateFormatter } from '@/i18n';

/** A `date` is an `IsoDate` string. `prose` is text that may wrap, such as a user's note. */
export type ValueType = 'text' | 'prose' | 'date' | 'integer' | 'percent' | 'amount';

/** A string in a numeric column is shown as text, and adds nothing to the column's total. */
export type CellValue = string | number;

type Emphasis = 'interest' | 'balance';

export interface DocumentColumn {
  title: string;
  type: ValueType;
  /** One for each row of the table. */
  cells: readonly CellValue[];
  /** What the totals row shows: the sum of `cells`, or the last of them. */
  total?: 'sum' | 'last';
  emphasis?: Emphasis;
}

export interface DocumentTable {
  /** Also the worksheet's name, so at most 31 characters and none of `\ / ? * [ ] :`. */
  title: string;
  columns: readonly DocumentColumn[];
  /** A band above the row at `rowIndex`. A worksheet omits it, to keep its rows contiguous. */
  marker?: { rowIndex: number; text: string };
}

export interface DocumentDetail {
  label: string;
  type: ValueType;
  value: CellValue;
}

export interface DocumentFigure {
  label: string;
  amount: Rupees;
  emphasis?: Emphasis;
  /** The column of the first table whose total `amount` is. A worksheet links the two. */
  sourceColumn?: DocumentColumn;
}

/** The content of an export, independent of its file format. */
export interface ExportDocument {
  fileNameParts: readonly string[];
  title: string;
  details: readonly DocumentDetail[];
  figures: readonly DocumentFigure[];
  /** Each has at least one row. */
  tables: readonly DocumentTable[];
  /** They follow the first table. The renderers append the non-affiliation disclaimer. */
  notes: readonly string[];
}

export interface DocumentLocale {
  t: TFunction;
  dateFormatter: DateFormatter;
  languageCode: string;
}
