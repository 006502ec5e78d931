import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { PlanGroup } from './PlanGroup';

/** The headed group for a profile's screen, which masks amounts along with the Passbook. */
export function SavedPlanList({ profileId }: { profileId?: string }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  return <PlanGroup title={t('plans.title')} profileId={profileId} formatAmount={formatAmount} />;
}
