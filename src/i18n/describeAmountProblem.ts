import type { TFunction } from 'i18next';

import { findAmountProblem, formatRupees, roundToDepositStep, type Rupees } from '@/domain';

/** Returns the message for a deposit amount outside `range` or off the step, or `undefined`. */
export function describeAmountProblem(
  t: TFunction,
  amount: Rupees | null,
  range: { minimum: Rupees; maximum: Rupees },
): string | undefined {
  const problem = findAmountProblem(amount, range);
  if (problem === null) return undefined;
  return t(`common.amountProblem.${problem}`, {
    minimum: formatRupees(range.minimum),
    maximum: formatRupees(range.maximum),
    example: formatRupees(roundToDepositStep(amount ?? 0)),
  });
}
