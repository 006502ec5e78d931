import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, Notice } from '@/components/ui';
import { getAccountEndDate, type AccountSummary, type Plan } from '@/domain';
import { useDateFormatter } from '@/i18n';

import { AmountPromptCard } from './AmountPromptCard';
import { ChangeRows } from './ChangeRows';
import { ChangeSummaryCard } from './ChangeSummaryCard';
import { EligibilityCard } from './EligibilityCard';
import { ProjectionCard } from './ProjectionCard';
import { ScenarioSheet } from './ScenarioSheet';
import { Timeline } from './Timeline';
import { usePlannerResult, type PlannerChanges } from './usePlannerResult';
import { WithdrawalLinks } from './WithdrawalLinks';
import { WithdrawalPlanSheet } from './WithdrawalPlanSheet';

export interface AccountPlannerProps {
  account: AccountSummary;
  newestPlan: Plan | undefined;
  changes: PlannerChanges;
  onChange: (profileId: string, changes: PlannerChanges) => void;
}

export function ActiveAccountPlanner(props: AccountPlannerProps) {
  const { account, newestPlan, changes, onChange } = props;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [openSheet, setOpenSheet] = useState<'scenario' | 'withdrawal' | null>(null);
  const result = usePlannerResult(account, newestPlan, changes);
  const { scenario, projection, needsAmount, isScenarioChanged } = result;
  const endDateText = formatDate(getAccountEndDate(account.profile));
  const depositMode = projection.plannedDeposits.length > 0 ? scenario.mode : 'none';
  const [firstOption] = result.withdrawalOptions;

  const editScenario = () => setOpenSheet('scenario');
  const closeSheet = () => setOpenSheet(null);

  function applyChanges(newChanges: PlannerChanges): void {
    closeSheet();
    onChange(account.profile.id, { ...changes, ...newChanges });
  }

  function resetChanges(): void {
    onChange(account.profile.id, isScenarioChanged ? {} : { scenario: changes.scenario });
  }

  return (
    <>
      <EligibilityCard account={account} />
      {needsAmount ? (
        <AmountPromptCard endDateText={endDateText} onPress={editScenario} />
      ) : (
        <ProjectionCard account={account} result={result} onEdit={editScenario} />
      )}
      {account.phase === 'depositsEnded' && (
        <Notice
          tone="success"
          icon="flag-checkered"
          title={t('planner.depositsEnded.title')}
          message={t('planner.depositsEnded.message', { date: endDateText })}
        />
      )}
      <Timeline account={account} result={needsAmount ? undefined : result} />
      {!needsAmount && (
        <>
          <Footnote>{t(`planner.projection.assumptions.${depositMode}`)}</Footnote>
          <ChangeRows
            account={account}
            result={result}
            withdrawalPlan={changes.withdrawalPlan}
            onEditScenario={editScenario}
            onEditWithdrawal={() => setOpenSheet('withdrawal')}
          />
        </>
      )}
      {(isScenarioChanged || result.outcome) && (
        <ChangeSummaryCard account={account} result={result} onReset={resetChanges} />
      )}
      <WithdrawalLinks account={account} />
      {openSheet === 'scenario' && (
        <ScenarioSheet
          key={account.profile.id}
          account={account}
          scenario={scenario}
          withdrawalPlan={changes.withdrawalPlan}
          onApply={(newScenario) => applyChanges({ scenario: newScenario })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'withdrawal' && firstOption && (
        <WithdrawalPlanSheet
          key={account.profile.id}
          result={result}
          firstOption={firstOption}
          onApply={(withdrawalPlan) => applyChanges({ withdrawalPlan })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
