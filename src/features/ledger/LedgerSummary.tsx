import { StyleSheet } from 'react-native';

import { AppText, Card, Metric, MetricRow } from '@/components/ui';
import { formatRupees, type PlanInput, type PlanTotals } from '@/domain';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

export function LedgerSummary({ plan, totals }: { plan: PlanInput; totals: PlanTotals }) {
  const t = useTranslator();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {t(`ledger.summary.${plan.mode}`, { amount: formatRupees(plan.amount), rate: plan.rate })}
      </AppText>
      <MetricRow>
        <Metric label={t('ledger.invested')} value={formatRupees(totals.invested)} />
        <Metric
          label={t('ledger.interest')}
          value={formatRupees(totals.interest)}
          valueColor="warning"
        />
        <Metric
          label={t('ledger.maturity')}
          value={formatRupees(totals.maturity)}
          valueColor="primary"
        />
      </MetricRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
