import { useState } from 'react';

import { Footnote, Notice } from '@/components/ui';
import { getAccountEndDate, type AccountSummary, type Plan } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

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

interface ActiveAccountPlannerProps {
  account: AccountSummary;
  newestPlan: Plan | undefined;
  changes: PlannerChanges;
  onChange: (changes: PlannerChanges) => void;
}

export function ActiveAccountPlanner(props: ActiveAccountPlannerProps) {
  const { account, newestPlan, changes, onChange } = props;
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const [activeSheet, setActiveSheet] = useState<'scenario' | 'withdrawal' | null>(null);
  const result = usePlannerResult(account, newestPlan, changes);
  const { scenario, projection, needsAmount, isScenarioChanged } = result;
  const endDateText = formatDate(getAccountEndDate(account.profile));
  const depositMode = projection.plannedDeposits.length > 0 ? scenario.mode : 'none';
  const [firstOption] = result.withdrawalOptions;

  const editScenario = () => setActiveSheet('scenario');
  const closeSheet = () => setActiveSheet(null);

  function applyChanges(newChanges: PlannerChanges): void {
    closeSheet();
    onChange({ ...changes, ...newChanges });
  }

  function resetChanges(): void {
    // An unchanged scenario is the baseline, which the user may have had to enter.
    onChange(isScenarioChanged ? {} : { scenario: changes.scenario });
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
            onEditWithdrawal={() => setActiveSheet('withdrawal')}
          />
        </>
      )}
      {(isScenarioChanged || result.outcome) && (
        <ChangeSummaryCard account={account} result={result} onReset={resetChanges} />
      )}
      <WithdrawalLinks account={account} />
      {activeSheet === 'scenario' && (
        <ScenarioSheet
          key={account.profile.id}
          account={account}
          scenario={scenario}
          withdrawalPlan={changes.withdrawalPlan}
          onApply={(newScenario) => applyChanges({ scenario: newScenario })}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'withdrawal' && firstOption && (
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
