import type { TFunction } from 'i18next';

import type { BalanceComparison, Rupees } from '@/domain';

/** States the difference and its likely cause in one sentence. */
export function describeDifference(
  t: TFunction,
  formatAmount: (amount: Rupees) => string,
  { difference, cause }: BalanceComparison,
): string {
  if (difference === 0) return t('reconciliation.difference.none');
  const amount = formatAmount(Math.abs(difference));
  const unexplainedKind = difference < 0 ? 'less' : 'more';
  return t(`reconciliation.difference.${cause?.kind ?? unexplainedKind}`, { amount });
}
