import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import {
  AppText,
  FittedAmount,
  HeroCard,
  Metric,
  MetricRow,
  SplitRow,
  StatusChip,
} from '@/components/ui';
import {
  getClosingBalanceDate,
  getComputedClosing,
  type AccountSummary,
  type BalanceComparison,
  type Fy,
} from '@/domain';
import { useDateFormatter } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { describeDifference } from './describeDifference';

/** The closing of `fy` by the recorded entries, before any printed balance is checked. */
export function ComputedBalanceHero({ account, fy }: { account: AccountSummary; fy: Fy }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { profile, ledger } = account;
  const row = ledger.rows.find((ledgerRow) => ledgerRow.fy === fy);
  if (!row) return null;
  return (
    <HeroCard>
      <View accessible>
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t('reconciliation.summary.computedOn', {
            name: profile.name,
            date: formatDate(getClosingBalanceDate(profile, fy)),
          })}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(getComputedClosing(row))}</FittedAmount>
      </View>
      <MetricRow>
        <Metric
          surface="hero"
          label={t('reconciliation.summary.deposited')}
          value={formatAmount(row.deposit)}
        />
        <Metric
          surface="hero"
          label={t('reconciliation.summary.interest')}
          value={formatAmount(row.interest)}
          valueColor="heroInterest"
        />
      </MetricRow>
    </HeroCard>
  );
}

interface ComparisonHeroProps {
  comparison: BalanceComparison;
  isConfirmed: boolean;
}

export function ComparisonHero({ comparison, isConfirmed }: ComparisonHeroProps) {
  const { t } = useTranslation();
  const formatAmount = usePrivateAmountFormatter();
  const { fy, printedBalance, computedBalance, difference } = comparison;
  const isMatch = difference === 0;
  const sentence = describeDifference(t, formatAmount, comparison);

  useEffect(() => {
    if (!isConfirmed) AccessibilityInfo.announceForAccessibility(sentence);
  }, [isConfirmed, sentence]);

  return (
    <HeroCard>
      <View>
        <SplitRow>
          <AppText variant="bodySmall" color="onHeroSecondary">
            {t(`reconciliation.summary.${isMatch ? 'closing' : 'difference'}`, { fy })}
          </AppText>
          {isConfirmed && (
            <StatusChip tone="success" icon="check" label={t('reconciliation.summary.confirmed')} />
          )}
        </SplitRow>
        <FittedAmount color="onHero">
          {formatAmount(isMatch ? printedBalance : Math.abs(difference))}
        </FittedAmount>
        <AppText variant="bodySmall" color="onHero">
          {sentence}
        </AppText>
      </View>
      <MetricRow>
        <Metric
          surface="hero"
          label={t('reconciliation.summary.printed')}
          value={formatAmount(printedBalance)}
        />
        <Metric
          surface="hero"
          label={t('reconciliation.summary.computed')}
          value={formatAmount(computedBalance)}
        />
      </MetricRow>
    </HeroCard>
  );
}
