import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FittedAmount, HeroCard, Metric, MetricRow } from '@/components/ui';
import { sumFamilyTotals, type AccountSummary } from '@/domain';
import { usePrivateAmountFormatter } from '@/stores';

/** Renders nothing when every account is closed. */
export function FamilyTotalCard({ accounts }: { accounts: readonly AccountSummary[] }) {
  const { t } = useTranslation();
  const formatAmount = usePrivateAmountFormatter();
  const totals = sumFamilyTotals(accounts);
  if (totals.accountCount === 0) return null;
  const otherColumns = (['adjustment', 'withdrawal'] as const).filter((name) => totals[name] !== 0);

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="caption" color="onHeroSecondary">
          {t('passbook.list.savedFor', { count: totals.accountCount })}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(totals.balance)}</FittedAmount>
      </View>
      <MetricRow>
        <Metric
          surface="hero"
          label={t('passbook.list.deposited')}
          value={formatAmount(totals.deposit)}
        />
        <Metric
          surface="hero"
          label={t('passbook.list.interestCredited')}
          value={formatAmount(totals.interest)}
          valueColor="heroInterest"
        />
      </MetricRow>
      {otherColumns.length > 0 && (
        <MetricRow>
          {otherColumns.map((name) => (
            <Metric
              key={name}
              surface="hero"
              label={t(`passbook.figures.${name}`)}
              value={formatAmount(totals[name])}
            />
          ))}
        </MetricRow>
      )}
    </HeroCard>
  );
}
