import { View } from 'react-native';

import { AppText, Button, Card, SplitRow, StatusChip } from '@/components/ui';
import type { AccountSummary, Rupees } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { createStylesHook, SPACING } from '@/theme';

import type { PlannerResult } from './usePlannerResult';

function DifferenceChip({ difference }: { difference: Rupees }) {
  const t = useTranslator();
  const amount = usePrivateAmountFormatter()(Math.abs(difference));
  if (difference === 0) return <StatusChip tone="neutral" label={t('planner.summary.same')} />;
  return difference > 0 ? (
    <StatusChip tone="success" icon="arrow-up" label={t('planner.summary.more', { amount })} />
  ) : (
    <StatusChip tone="warning" icon="arrow-down" label={t('planner.summary.less', { amount })} />
  );
}

function SummaryLine(props: { label: string; value: string; isTotal?: boolean }) {
  const { label, value, isTotal } = props;
  const styles = useStyles();
  return (
    <SplitRow accessible style={isTotal && styles.total}>
      <AppText variant={isTotal ? 'label' : 'bodySmall'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant="amount" color={isTotal ? 'primary' : 'text'} style={styles.value}>
        {value}
      </AppText>
    </SplitRow>
  );
}

interface ChangeSummaryCardProps {
  account: AccountSummary;
  result: PlannerResult;
  onReset: () => void;
}

/** Accounts for the difference between the starting maturity amount and the one after changes. */
export function ChangeSummaryCard({ account, result, onReset }: ChangeSummaryCardProps) {
  const t = useTranslator();
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  const { baselineBalance, projection, outcome, finalLedger } = result;
  const formatChange = (change: Rupees) =>
    `${change < 0 ? '−' : '+'}${formatAmount(Math.abs(change))}`;

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="bodyStrong">
          {t('planner.summary.title')}
        </AppText>
        <DifferenceChip difference={finalLedger.balance - baselineBalance} />
      </SplitRow>
      <View style={styles.lines}>
        <SummaryLine label={t('planner.summary.before')} value={formatAmount(baselineBalance)} />
        {result.isScenarioChanged && (
          <SummaryLine
            label={t(`planner.changes.${account.phase === 'depositing' ? 'scenario' : 'rateOnly'}`)}
            value={formatChange(projection.ledger.balance - baselineBalance)}
          />
        )}
        {outcome && (
          <>
            <SummaryLine
              label={t('planner.summary.withdrawn')}
              value={formatChange(-outcome.withdrawnAmount)}
            />
            <SummaryLine
              label={t('planner.summary.lostInterest')}
              value={formatChange(-outcome.lostInterest)}
            />
          </>
        )}
        <SummaryLine
          isTotal
          label={t('planner.summary.after')}
          value={formatAmount(finalLedger.balance)}
        />
      </View>
      <Button variant="tonal" icon="restore" label={t('planner.summary.reset')} onPress={onReset} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  lines: { gap: SPACING.sm },
  value: { marginLeft: 'auto' },
  total: { borderTopWidth: 1, borderColor: colors.outlineVariant, paddingTop: SPACING.sm },
}));
