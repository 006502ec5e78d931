import { memo } from 'react';

import { ActiveAccountPlanner, type AccountPlannerProps } from './ActiveAccountPlanner';
import { EndedAccountSummary } from './EndedAccountSummary';

/** Memoized, so that a change to another account recomputes nothing here. */
export const AccountPlanner = memo(function AccountPlanner(props: AccountPlannerProps) {
  const { phase } = props.account;
  return phase === 'matured' || phase === 'closed' ? (
    <EndedAccountSummary account={props.account} phase={phase} />
  ) : (
    <ActiveAccountPlanner {...props} />
  );
});
