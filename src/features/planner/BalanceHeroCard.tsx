import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FittedAmount, HeroCard } from '@/components/ui';
import type { AccountLedger, AccountSummary } from '@/domain';
import { usePrivateAmountFormatter } from '@/stores';
import { SPACING, TOUCH_TARGET } from '@/theme';

import { BalanceChart } from './BalanceChart';

interface BalanceHeroCardProps {
  account: AccountSummary;
  /** The ledger as of the account's end date. */
  finalLedger: AccountLedger;
  caption: string;
  detail: string;
  note?: string;
  /** An icon button in the top corner. */
  action?: ReactNode;
}

/** The account's final amount above the chart that leads to it. */
export function BalanceHeroCard(props: BalanceHeroCardProps) {
  const { account, finalLedger, caption, detail, note, action } = props;
  const formatAmount = usePrivateAmountFormatter();
  return (
    <HeroCard>
      <View accessible style={styles.figure}>
        <AppText
          variant="caption"
          color="onHeroSecondary"
          style={action !== undefined && styles.captionBesideAction}
        >
          {caption}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(finalLedger.balance)}</FittedAmount>
        <AppText variant="caption" color="onHeroSecondary">
          {detail}
        </AppText>
        {note !== undefined && (
          <AppText variant="captionStrong" color="onHero">
            {note}
          </AppText>
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
      <BalanceChart account={account} finalLedger={finalLedger} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
  captionBesideAction: { marginRight: TOUCH_TARGET - SPACING.md },
  action: { position: 'absolute', top: SPACING.xs, right: SPACING.sm },
});
