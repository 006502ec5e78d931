import type { AccountMonth } from '../accountLedger';
import { INTEREST_UNITS_PER_RUPEE } from '../interest';
import { formatNumber, PAISE_PER_RUPEE } from '../money';

const INTEREST_UNITS_PER_PAISA = INTEREST_UNITS_PER_RUPEE / PAISE_PER_RUPEE;

function getInterestUnits(month: AccountMonth): number {
  return month.lowestBalance * month.rateBasisPoints;
}

/** Returns one month's interest for display. The ledger sums unrounded months and rounds once. */
export function getMonthInterestPaise(month: AccountMonth): number {
  return Math.round(getInterestUnits(month) / INTEREST_UNITS_PER_PAISA);
}

/** Sums unrounded monthly interest. It truncates, so the result rounds to the ledger's rupee. */
export function sumInterestPaise(months: readonly AccountMonth[]): number {
  const interestUnits = months.reduce((total, month) => total + getInterestUnits(month), 0);
  return Math.floor(interestUnits / INTEREST_UNITS_PER_PAISA);
}

/** Formats `123456` as `₹1,234.56`. */
export function formatPaise(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = formatNumber(Math.floor(magnitude / PAISE_PER_RUPEE));
  const fraction = String(magnitude % PAISE_PER_RUPEE).padStart(2, '0');
  return `${paise < 0 ? '−' : ''}₹${rupees}.${fraction}`;
}
