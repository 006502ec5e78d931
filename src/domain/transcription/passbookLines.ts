import type { IsoDate } from '../dates';
import { normalizeDigits } from '../digits';
import { formatNumber, parseRupees, type Rupees } from '../money';
import { MONTH_ABBREVIATIONS, parseDayFirstDate, type DateTextProblem } from './dayFirstDate';

/** One line of the paper passbook, as typed or pasted. */
export interface LineText {
  dateText: string;
  amountText: string;
}

/** One deposit of a batch. A field that could not be read is `null`. */
export interface BatchLine {
  date: IsoDate | null;
  amount: Rupees | null;
  /** Why `date` is `null`. */
  dateProblem?: DateTextProblem;
}

const YEAR_SOURCE = String.raw`(?:\d{4}|\d\d)`;
const MONTH_NAME_SOURCE = `(?:${MONTH_ABBREVIATIONS.join('|')})[a-z]*`;
const DATE_SOURCES = [
  String.raw`\d{4}-\d\d-\d\d`,
  String.raw`\d\d?[/.–-]\d\d?[/.–-]${YEAR_SOURCE}`,
  String.raw`\d\d?(?:st|nd|rd|th)?[ /-]?${MONTH_NAME_SOURCE},?[ /-]?${YEAR_SOURCE}`,
  String.raw`\d{8}`,
];
const DATE_TOKEN_PATTERN = new RegExp(String.raw`\b(${DATE_SOURCES.join('|')})\b`, 'i');
// A dash is a separator only before a space, so that a negative amount stays negative.
const EDGE_SEPARATOR_PATTERN = /^(?:[\s,;:|"]|[–-]\s)+|[\s,;|"]+$/g;

export function isBlankLine({ dateText, amountText }: LineText): boolean {
  return dateText.trim() === '' && amountText.trim() === '';
}

export function parseLine({ dateText, amountText }: LineText): BatchLine {
  const { date, problem } = parseDayFirstDate(dateText);
  return { date, amount: parseRupees(amountText), dateProblem: problem ?? undefined };
}

function formatPastedAmount(text: string): string {
  // The bar keeps two columns, such as deposit `100` and balance `350`, from reading as 100,350.
  const amountText = text.replace(EDGE_SEPARATOR_PATTERN, '').replace(/(\d)\s+(?=\d)/g, '$1 | ');
  const amount = parseRupees(amountText);
  return amount === null ? amountText : formatNumber(amount);
}

/**
 * Splits pasted text into lines, each a date and the text up to the next date. Line breaks are
 * not relied on, because a single-line input may replace them with spaces. Leading text is dropped
 * as a heading unless it holds a digit. Returns no line when `text` has no date.
 */
export function splitPastedLines(text: string): LineText[] {
  const [leadingText = '', ...cells] = normalizeDigits(text).split(DATE_TOKEN_PATTERN);
  const lines: LineText[] = [];
  for (let index = 0; index < cells.length; index += 2) {
    lines.push({
      dateText: cells[index] ?? '',
      amountText: formatPastedAmount(cells[index + 1] ?? ''),
    });
  }
  const hasUnreadLine = lines.length > 0 && /\d/.test(leadingText);
  return hasUnreadLine ? [{ dateText: leadingText.trim(), amountText: '' }, ...lines] : lines;
}
