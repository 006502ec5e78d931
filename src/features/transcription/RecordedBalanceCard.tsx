import { View } from 'react-native';

import { AppText, FittedAmount, HeroCard, Metric, MetricRow } from '@/components/ui';
import { sumAmounts, sumColumn, type AccountSummary } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

interface RecordedBalanceCardProps {
  account: AccountSummary;
  hasRecords: boolean;
}

export function RecordedBalanceCard({ account, hasRecords }: RecordedBalanceCardProps) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const { profile, deposits, ledger } = account;
  const interest = sumColumn(ledger.rows, 'interest');
  const adjustment = sumColumn(ledger.rows, 'adjustment');

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="caption" color="onHeroSecondary">
          {t('transcription.overview.balance', { name: profile.name })}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(ledger.balance)}</FittedAmount>
      </View>
      {hasRecords ? (
        <MetricRow>
          <Metric
            surface="hero"
            label={t('transcription.depositCount', { count: deposits.length })}
            value={formatAmount(sumAmounts(deposits))}
          />
          {adjustment !== 0 && (
            <Metric
              surface="hero"
              label={t('transcription.overview.broughtForward')}
              value={formatAmount(adjustment)}
            />
          )}
          {(interest > 0 || adjustment === 0) && (
            <Metric
              surface="hero"
              label={t('transcription.overview.interest')}
              value={formatAmount(interest)}
              valueColor="heroInterest"
            />
          )}
        </MetricRow>
      ) : (
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t('transcription.overview.introduction')}
        </AppText>
      )}
    </HeroCard>
  );
}
