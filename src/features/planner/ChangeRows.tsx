import { AppText, ListGroup, ListRow } from '@/components/ui';
import type { AccountSummary, WithdrawalPlan } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import type { PlannerResult } from './usePlannerResult';
import { useScenarioValues } from './useScenarioValues';

interface ChangeRowsProps {
  account: AccountSummary;
  result: PlannerResult;
  withdrawalPlan: WithdrawalPlan | undefined;
  onEditScenario: () => void;
  onEditWithdrawal: () => void;
}

function RowNote({ children }: { children: string }) {
  return (
    <AppText variant="captionStrong" color="primary">
      {children}
    </AppText>
  );
}

function ScenarioRow({ account, result, onEditScenario }: ChangeRowsProps) {
  const t = useTranslator();
  const scenarioValues = useScenarioValues(result.scenario);
  const acceptsDeposits = account.phase === 'depositing';
  const detailKey = scenarioValues.percent > 0 ? 'increasingDetail' : 'scenarioDetail';
  return (
    <ListRow
      icon="tune-variant"
      title={t(`planner.changes.${acceptsDeposits ? 'scenario' : 'rateOnly'}`)}
      subtitle={t(`planner.changes.${acceptsDeposits ? detailKey : 'rateDetail'}`, scenarioValues)}
      onPress={onEditScenario}
    >
      {result.isFromSavedPlan && <RowNote>{t('planner.changes.fromSavedPlan')}</RowNote>}
    </ListRow>
  );
}

function WithdrawalPlanRow({ result, withdrawalPlan, onEditWithdrawal }: ChangeRowsProps) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const { outcome, withdrawalOptions } = result;
  const rowProps = { icon: 'school-outline', title: t('planner.whatIf.title') } as const;

  if (withdrawalOptions.length === 0) {
    const subtitle = t('planner.changes.withdrawalUnavailable');
    return <ListRow {...rowProps} tone="neutral" subtitle={subtitle} />;
  }
  if (!outcome || !withdrawalPlan) {
    const subtitle = t('planner.changes.withdrawalPrompt');
    return <ListRow {...rowProps} tone="warning" subtitle={subtitle} onPress={onEditWithdrawal} />;
  }
  return (
    <ListRow
      {...rowProps}
      tone="warning"
      subtitle={t('planner.changes.withdrawalDetail', {
        amount: formatAmount(outcome.withdrawnAmount),
        count: outcome.instalments.length,
        fy: withdrawalPlan.firstFy,
      })}
      onPress={onEditWithdrawal}
    >
      {outcome.withdrawnAmount < withdrawalPlan.amount && (
        <RowNote>{t('planner.changes.withdrawalReduced')}</RowNote>
      )}
      <RowNote>
        {t('planner.changes.withdrawalCost', { amount: formatAmount(outcome.maturityCost) })}
      </RowNote>
    </ListRow>
  );
}

export function ChangeRows(props: ChangeRowsProps) {
  const t = useTranslator();
  return (
    <ListGroup title={t('planner.changes.title')}>
      <ScenarioRow {...props} />
      <WithdrawalPlanRow {...props} />
    </ListGroup>
  );
}
