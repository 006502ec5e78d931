import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, ListRow } from '@/components/ui';
import {
  getCreditDateRange,
  inferMissingDeposit,
  type BalanceComparison,
  type Deposit,
  type DifferenceCause,
} from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { SPACING } from '@/theme';

const COLLAPSED_ROW_COUNT = 3;

function SuspectRows({ deposits }: { deposits: readonly Deposit[] }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDeposits = isExpanded ? deposits : deposits.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleDeposits.map(({ id, profileId, date, amount, method }) => (
        <ListRow
          key={id}
          icon="pencil-outline"
          title={t('reconciliation.cause.openEntry', { date: formatDate(date) })}
          subtitle={`${formatAmount(amount)} · ${t(`common.method.${method}`)}`}
          onPress={() =>
            router.navigate(getProfileScreenHref(profileId, 'deposit', { depositId: id }))
          }
        />
      ))}
      {visibleDeposits.length < deposits.length && (
        <Button
          variant="text"
          label={t('reconciliation.cause.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function useAdvice(cause: DifferenceCause | null): string {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  if (cause === null) return t('reconciliation.advice.unknown');
  if ('deposits' in cause) {
    return t(`reconciliation.advice.${cause.kind}`, { count: cause.deposits.length });
  }
  if (cause.kind !== 'missingDeposit') return t(`reconciliation.advice.${cause.kind}`);
  const { firstDate, lastDate } = getCreditDateRange(cause.monthIndex);
  return t('reconciliation.advice.missingDeposit', {
    amount: formatAmount(cause.amount),
    firstDate: formatDate(firstDate),
    lastDate: formatDate(lastDate),
  });
}

interface CauseCardProps {
  profileId: string;
  comparison: BalanceComparison;
}

/** Says what to look for in the paper passbook, and links to the entries that may need a fix. */
export function CauseCard({ profileId, comparison }: CauseCardProps) {
  const t = useTranslator();
  const { fy, cause } = comparison;
  const advice = useAdvice(cause);
  const missingDeposit = inferMissingDeposit(comparison);
  return (
    <Card holdsRows>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {t(`reconciliation.cause.${cause?.kind ?? 'unknown'}`)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {advice}
        </AppText>
      </View>
      {cause && 'deposits' in cause && <SuspectRows deposits={cause.deposits} />}
      {missingDeposit && (
        <ListRow
          icon="plus"
          title={t('reconciliation.cause.addDeposit')}
          subtitle={t('reconciliation.cause.addDepositHint')}
          onPress={() =>
            router.navigate(getProfileScreenHref(profileId, 'deposit', missingDeposit))
          }
        />
      )}
      {cause === null && (
        <ListRow
          icon="calendar-month-outline"
          title={t('reconciliation.cause.openYear', { fy })}
          onPress={() => router.navigate(getProfileScreenHref(profileId, 'year', { fy }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
