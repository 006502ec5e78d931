import { View } from 'react-native';

import { AppText, FittedAmount, HeroCard } from '@/components/ui';
import { sumFamilyTotals, type AccountSummary } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { HeroMetrics } from '../HeroMetrics';

/** Renders nothing when every account is closed. */
export function FamilyTotalCard({ accounts }: { accounts: readonly AccountSummary[] }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const totals = sumFamilyTotals(accounts);
  if (totals.accountCount === 0) return null;
  const { deposit, interest, adjustment, withdrawal } = totals;
  const optionalMetrics = [
    { label: t('passbook.figures.adjustment'), amount: adjustment },
    { label: t('passbook.figures.withdrawal'), amount: -withdrawal },
  ];
  const metrics = [
    { label: t('passbook.list.deposited'), amount: deposit },
    { label: t('passbook.list.interestCredited'), amount: interest, isInterest: true },
    ...optionalMetrics.filter(({ amount }) => amount !== 0),
  ];

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="caption" color="onHeroSecondary">
          {t('passbook.list.savedFor', { count: totals.accountCount })}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(totals.balance)}</FittedAmount>
      </View>
      <HeroMetrics metrics={metrics} />
    </HeroCard>
  );
}
