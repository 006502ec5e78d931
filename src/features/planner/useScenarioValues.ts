import { useTranslation } from 'react-i18next';

import type { Scenario } from '@/domain';
import { usePrivateAmountFormatter } from '@/stores';

/** Returns the interpolation values of the sentences that describe `scenario`. */
export function useScenarioValues({ amount, mode, yearlyIncreasePercent, rate }: Scenario) {
  const { t } = useTranslation();
  const formatAmount = usePrivateAmountFormatter();
  const deposit = t(`common.amountPerPeriod.${mode}`, { amount: formatAmount(amount) });
  return { deposit, percent: yearlyIncreasePercent, rate };
}
