import { IconButton } from '@/components/ui';
import { getAccountEndDate, getRateOn, type AccountSummary } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { BalanceHeroCard } from './BalanceHeroCard';
import type { PlannerResult } from './usePlannerResult';
import { useScenarioValues } from './useScenarioValues';

interface ProjectionCardProps {
  account: AccountSummary;
  result: PlannerResult;
  onEdit: () => void;
}

function getCaptionKey({ scenario, projection, isFromDeposits }: PlannerResult) {
  if (projection.plannedDeposits.length === 0) return 'noDeposits';
  if (scenario.yearlyIncreasePercent > 0) return 'payIncreasing';
  return isFromDeposits ? 'keepPaying' : 'pay';
}

export function ProjectionCard({ account, result, onEdit }: ProjectionCardProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { scenario, outcome } = result;
  const scenarioValues = useScenarioValues(scenario);
  const { rates, asOfDate } = account.ledgerInput;
  const rateKey = scenario.rate === getRateOn(rates, asOfDate) ? 'sameRate' : 'newRate';
  const withdrawalNote = outcome
    ? t('planner.projection.afterWithdrawal', { amount: formatAmount(outcome.withdrawnAmount) })
    : undefined;

  return (
    <BalanceHeroCard
      account={account}
      finalLedger={result.finalLedger}
      caption={t(`planner.projection.${getCaptionKey(result)}`, scenarioValues)}
      detail={t(`planner.projection.${rateKey}`, {
        date: formatDate(getAccountEndDate(account.profile)),
        rate: scenario.rate,
      })}
      note={withdrawalNote}
      action={
        <IconButton
          icon="tune-variant"
          color="onHero"
          label={t('planner.projection.change')}
          onPress={onEdit}
        />
      }
    />
  );
}
