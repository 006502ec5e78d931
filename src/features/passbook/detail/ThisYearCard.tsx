import { StyleSheet, View } from 'react-native';

import { AppText, Card, SplitRow, StatusChip, useIsLargeText } from '@/components/ui';
import { formatRupees, FY_MAXIMUM, getMonthIndex, type FyProgress } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { SPACING } from '@/theme';

import { FyProgressBar } from '../FyProgressBar';

function MinimumChip({ progress: { status, minimum } }: { progress: FyProgress }) {
  const t = useTranslator();
  const values = { amount: formatRupees(minimum) };
  if (status === 'paid') {
    return <StatusChip tone="success" icon="check" label={t('passbook.thisYear.paid', values)} />;
  }
  if (status === 'due') {
    const label = t('passbook.thisYear.due', values);
    return <StatusChip tone="warning" icon="clock-outline" label={label} />;
  }
  return <StatusChip tone="primary" label={t('passbook.status.lastYear')} />;
}

function useAdvice(progress: FyProgress): string {
  const t = useTranslator();
  const { formatDayMonth, formatMonthName } = useDateFormatter();
  const { room, amountDue, lastDate, remainingDayCount: count, nextCutoffDate } = progress;
  if (room === 0) return t('passbook.thisYear.advice.limitReached');
  if (amountDue > 0) {
    const values = { count, amount: formatRupees(amountDue), date: formatDayMonth(lastDate) };
    const hasPaidArrears = progress.paidTowardMinimum < progress.deposited;
    if (hasPaidArrears) return t('passbook.thisYear.advice.dueAfterArrears', values);
    return t(`passbook.thisYear.advice.${count === 0 ? 'dueToday' : 'due'}`, values);
  }
  if (count === 0) return t('passbook.thisYear.advice.lastDay');
  if (nextCutoffDate === null) {
    return t('passbook.thisYear.advice.lastDays', { count, date: formatDayMonth(lastDate) });
  }
  return t('passbook.thisYear.advice.cutoff', {
    count,
    date: formatDayMonth(nextCutoffDate),
    month: formatMonthName(getMonthIndex(nextCutoffDate)),
  });
}

export function ThisYearCard({ progress }: { progress: FyProgress }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const advice = useAdvice(progress);
  const isLargeText = useIsLargeText();
  const total = formatAmount(progress.deposited);
  const ofMaximum = t('passbook.thisYear.ofMaximum', { maximum: formatRupees(FY_MAXIMUM) });
  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant={isLargeText ? 'label' : 'bodyStrong'}>
          {t('passbook.thisYear.title', { fy: progress.fy })}
        </AppText>
        <MinimumChip progress={progress} />
      </SplitRow>
      <View accessible accessibilityLabel={`${total} ${ofMaximum}`} style={styles.total}>
        <AppText variant="amountTitle">{total}</AppText>
        <AppText variant="caption" color="textSecondary">
          {ofMaximum}
        </AppText>
      </View>
      <FyProgressBar deposited={progress.deposited} />
      <AppText variant="caption" color="textSecondary">
        {advice}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
