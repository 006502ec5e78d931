import { normalizeDigits } from './digits';

/** Whole rupees. */
export type Rupees = number;

export const PAISE_PER_RUPEE = 100;
export const MAX_RUPEES = 99_999_999_999;

const CURRENCY_MARK = '(?:₹|₨|inr|rupees|रुपये|रुपए|(?:rs|रु|रू)[.॰]?)';
const CURRENCY_PREFIX_PATTERN = new RegExp(`^${CURRENCY_MARK}\\s*`, 'i');
const CURRENCY_SUFFIX_PATTERN = new RegExp(`(?:\\s*(?:/[-=]|${CURRENCY_MARK})){1,2}$`, 'i');
// A comma followed by one or two final digits ("500,50") could be a decimal comma, so the last
// group must have three digits.
const AMOUNT_PATTERN = /^(\d+|\d+(?:[,\s]\d+)*[,\s]\d{3})(?:\.0{0,2})?$/;

/** Reads an amount as people type or paste it. Returns `null` unless it is whole rupees. */
export function parseRupees(text: string): Rupees | null {
  const amountText = normalizeDigits(text)
    .trim()
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  const digits = AMOUNT_PATTERN.exec(amountText)?.[1];
  if (digits === undefined) return null;
  const amount = Number(digits.replace(/\D/g, ''));
  return amount <= MAX_RUPEES ? amount : null;
}

/** Groups a string of digits the Indian way: `1000000` becomes `10,00,000`. */
function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(?:\d\d)*\d{3}$)/g, '$1,');
}

/** Formats without the rupee sign, for table cells. */
export function formatNumber(amount: Rupees): string {
  return `${amount < 0 ? '−' : ''}${groupDigits(String(Math.abs(amount)))}`;
}

export function formatRupees(amount: Rupees): string {
  return `${amount < 0 ? '−' : ''}₹${formatNumber(Math.abs(amount))}`;
}

export function sumColumn<Column extends string>(
  rows: readonly Record<NoInfer<Column>, Rupees>[],
  column: Column,
): Rupees {
  return rows.reduce((total, row) => total + row[column], 0);
}

export function sumAmounts(entries: readonly { amount: Rupees }[]): Rupees {
  return sumColumn(entries, 'amount');
}

/**
 * Regroups an amount field's text after an edit. Text that is not an amount, or that has a
 * decimal point, stays as typed, so that no digit changes its meaning.
 */
export function formatAmountInput(text: string): string {
  // The field's own rupee sign is not first when the caret was placed before it.
  const normalizedText = normalizeDigits(text).replace('₹', '');
  if (/^[\d,]*$/.test(normalizedText)) return groupDigits(normalizedText.replace(/,/g, ''));
  const amount = /\d\.\d*$/.test(normalizedText) ? null : parseRupees(normalizedText);
  return amount === null ? normalizedText : formatNumber(amount);
}
