import { AppText, ListRow, type ListRowProps } from '@/components/ui';
import { computePlanMaturity, type PlanInput, type Rupees } from '@/domain';
import { useTranslator } from '@/i18n';

interface PlanSummaryProps extends Pick<ListRowProps, 'accessibilityHint' | 'onPress'> {
  plan: PlanInput;
  formatAmount: (amount: Rupees) => string;
}

/** A row with a plan's deposit, terms and maturity amount. */
export function PlanSummary({ plan, formatAmount, ...rowProps }: PlanSummaryProps) {
  const t = useTranslator();
  return (
    <ListRow
      {...rowProps}
      icon={plan.mode === 'monthly' ? 'calendar-month-outline' : 'calendar-star-outline'}
      title={t(`common.amountPerPeriod.${plan.mode}`, { amount: formatAmount(plan.amount) })}
      subtitle={t('plans.terms', { rate: plan.rate, fy: plan.startFy })}
      trailing={null}
    >
      <AppText variant="label" color="primary">
        {t('plans.growsTo', { amount: formatAmount(computePlanMaturity(plan)) })}
      </AppText>
    </ListRow>
  );
}
