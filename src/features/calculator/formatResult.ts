import { formatRupees, type Rupees } from '@/domain';

/** Formats a result, or returns a dash while invalid input leaves none. */
export function formatResult(amount: Rupees | undefined): string {
  return amount === undefined ? '—' : formatRupees(amount);
}
