import type { AccountMonth } from '../accountLedger';
import { formatNumber } from '../money';

const PAISE_PER_RUPEE = 100;
/** One rupee for one month at one basis point a year earns 1/1,200 of a paisa. */
const INTEREST_UNITS_PER_PAISA = 1_200;

/** Sums unrounded monthly interest. It truncates, so the result rounds to the ledger's rupee. */
export function sumInterestPaise(months: readonly AccountMonth[]): number {
  const interestUnits = months.reduce(
    (total, month) => total + month.lowestBalance * month.rateBasisPoints,
    0,
  );
  return Math.floor(interestUnits / INTEREST_UNITS_PER_PAISA);
}

/** Formats `123456` as `₹1,234.56`. */
export function formatPaise(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = formatNumber(Math.floor(magnitude / PAISE_PER_RUPEE));
  const fraction = String(magnitude % PAISE_PER_RUPEE).padStart(2, '0');
  return `${paise < 0 ? '−' : ''}₹${rupees}.${fraction}`;
}
