import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { Button, ChoiceChips, EmptyState, Screen } from '@/components/ui';
import { findNewestPlan } from '@/domain';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useAccounts, useCollection } from '@/stores';

import { ActiveAccountPlanner } from './ActiveAccountPlanner';
import { EndedAccountSummary } from './EndedAccountSummary';
import type { PlannerChanges } from './usePlannerResult';
import { useSelectedProfileId } from './useSelectedProfileId';

const NO_CHANGES: PlannerChanges = {};

export function PlannerScreen() {
  const t = useTranslator();
  // The tab stays mounted. Deferring keeps its projection out of the frame of another screen's save.
  const accounts = useDeferredValue(useAccounts());
  const plans = useDeferredValue(useCollection('plans'));
  const { selectedProfileId, selectProfile } = useSelectedProfileId();
  const [changesByProfileId, setChangesByProfileId] = useState(new Map<string, PlannerChanges>());
  const account = accounts.find(({ profile }) => profile.id === selectedProfileId) ?? accounts[0];

  function setChanges(profileId: string, changes: PlannerChanges): void {
    setChangesByProfileId((previous) => new Map(previous).set(profileId, changes));
  }

  return (
    <Screen kind="tab" title={t('shell.tabs.planner')}>
      {account ? (
        <>
          <ChoiceChips
            label={t('planner.daughter')}
            choices={accounts.map(({ profile }) => ({ value: profile.id, label: profile.name }))}
            value={account.profile.id}
            onChange={selectProfile}
          />
          {account.hasEnded ? (
            <EndedAccountSummary account={account} />
          ) : (
            <ActiveAccountPlanner
              account={account}
              newestPlan={findNewestPlan(plans, account.profile.id)}
              changes={changesByProfileId.get(account.profile.id) ?? NO_CHANGES}
              onChange={(changes) => setChanges(account.profile.id, changes)}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon="chart-timeline-variant"
          title={t('planner.empty.title')}
          message={t('planner.empty.message')}
        >
          <Button
            icon="plus"
            label={t('planner.empty.action')}
            onPress={() => router.navigate(HREFS.newProfile)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
