import type { Scenario } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

/** Returns the interpolation values of the sentences that describe `scenario`. */
export function useScenarioValues({ amount, mode, yearlyIncreasePercent, rate }: Scenario) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const deposit = t(`common.amountPerPeriod.${mode}`, { amount: formatAmount(amount) });
  return { deposit, percent: yearlyIncreasePercent, rate };
}
