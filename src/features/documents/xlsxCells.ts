import type { CellObject } from 'xlsx';

import { countDaysBetween, formatNumber, toBasisPoints, type Rupees } from '@/domain';

import type { CellValue, ValueType } from './types';

const SERIAL_DATE_EPOCH = '1899-12-30';
const BASIS_POINTS_PER_UNIT = 10_000;

// A number format groups by thousands only, so lakhs and crores need literal commas.
const AMOUNT_FORMAT = String.raw`[>=10000000]"₹"##\,##\,##\,##0;[>=100000]"₹"##\,##\,##0;"₹"#,##0`;

// SheetJS's community edition writes no cell alignment, so `* ` pads with spaces instead.
const RIGHT_ALIGNED_TEXT_FORMAT = '* @';
const LEFT_ALIGNED_INTEGER_FORMAT = '0* ';
const LEFT_ALIGNED_DATE_FORMAT = 'dd-mm-yyyy* ';

/** One such character, like half of a truncated emoji, makes the whole workbook unreadable. */
const INVALID_XML_PATTERN = /[\uD800-\uDFFF\uFFFE\uFFFF]/gu;
/** A spreadsheet reads `_x0041_` as `A` unless its first underscore is escaped. */
const CHARACTER_CODE_PATTERN = /_(?=x[\da-f]{4}_)/gi;

/** Spreadsheets disagree on the sign in a conditional format, so this one spells out each digit. */
function buildNegativeAmountFormat(amount: Rupees): string {
  return `"₹"${formatNumber(-amount).replace(/\d/g, '#').replace(/,/g, '\\,').replace(/#$/, '0')}`;
}

function toCellText(text: string): string {
  return text.replace(INVALID_XML_PATTERN, '\uFFFD').replace(CHARACTER_CODE_PATTERN, '_x005F_');
}

/** The text format keeps a value such as `=1+1` from becoming a formula when it is edited. */
export function createTextCell(text: string): CellObject {
  return { t: 's', v: toCellText(text), z: '@' };
}

/** Returns a text cell that lines up with the values of a column of `type`. */
export function createAlignedTextCell(type: ValueType, text: string): CellObject {
  const cell = createTextCell(text);
  return type === 'amount' ? { ...cell, z: RIGHT_ALIGNED_TEXT_FORMAT } : cell;
}

export function createValueCell(type: ValueType, value: CellValue): CellObject | null {
  if (value === '') return null;
  if (typeof value === 'string') {
    return type === 'date'
      ? { t: 'n', v: countDaysBetween(SERIAL_DATE_EPOCH, value), z: LEFT_ALIGNED_DATE_FORMAT }
      : createAlignedTextCell(type, value);
  }
  if (type === 'amount') {
    return { t: 'n', v: value, z: value < 0 ? buildNegativeAmountFormat(value) : AMOUNT_FORMAT };
  }
  return type === 'percent'
    ? { t: 'n', v: toBasisPoints(value) / BASIS_POINTS_PER_UNIT, z: '0.00%* ' }
    : { t: 'n', v: value, z: LEFT_ALIGNED_INTEGER_FORMAT };
}
