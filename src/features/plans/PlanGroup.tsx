import { ListGroup } from '@/components/ui';
import { useCollection } from '@/stores';

import { PlanRow, type PlanRowProps } from './PlanRow';

interface PlanGroupProps extends Pick<PlanRowProps, 'formatAmount'> {
  title?: string;
  /** Absent for the plans that belong to no profile. */
  profileId?: string;
}

/** One profile's plans, newest first. Renders nothing when there are none. */
export function PlanGroup({ title, profileId, formatAmount }: PlanGroupProps) {
  const plans = useCollection('plans')
    .filter((plan) => plan.profileId === profileId)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
    .reverse();
  if (plans.length === 0) return null;
  return (
    <ListGroup title={title}>
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} formatAmount={formatAmount} />
      ))}
    </ListGroup>
  );
}
