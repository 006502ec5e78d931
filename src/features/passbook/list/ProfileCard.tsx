import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  FittedAmount,
  Icon,
  SplitRow,
  TouchableCard,
  useIsLargeText,
} from '@/components/ui';
import {
  formatRupees,
  getAccountEndDate,
  getAge,
  getFyProgress,
  type AccountSummary,
  type FyProgress,
} from '@/domain';
import { getProfileHref } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useToday } from '@/stores';
import { SPACING } from '@/theme';

import { FyProgressBar } from '../FyProgressBar';
import { AccountStatusChip } from './AccountStatusChip';
import { Avatar } from './Avatar';

function ProgressSummary({ progress }: { progress: FyProgress }) {
  const t = useTranslator();
  const { formatDayMonth } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { deposited, room, amountDue, lastDate } = progress;

  function describeRemainder(): string {
    if (room === 0) return t('passbook.list.limitReached');
    if (amountDue === 0) return t('passbook.list.roomLeft', { amount: formatAmount(room) });
    const values = { amount: formatRupees(amountDue), date: formatDayMonth(lastDate) };
    return t('passbook.list.dueBy', values);
  }

  return (
    <>
      <FyProgressBar deposited={deposited} />
      <SplitRow>
        <AppText variant="caption" color="textSecondary">
          {deposited > 0
            ? t('passbook.list.thisYear', { amount: formatAmount(deposited) })
            : t('passbook.list.nothingThisYear')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeRemainder()}
        </AppText>
      </SplitRow>
    </>
  );
}

export function ProfileCard({ account, index }: { account: AccountSummary; index: number }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { profile, ledger, phase } = account;
  const progress = getFyProgress(account, today);
  const age = getAge(profile.dob, today);
  const date = formatDate(profile.accountOpenDate);
  const Balance = isLargeText ? FittedAmount : AppText;

  return (
    <TouchableCard onPress={() => router.navigate(getProfileHref(profile.id))}>
      <View style={styles.heading}>
        {!isLargeText && <Avatar name={profile.name} index={index} />}
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{profile.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {age < 1
              ? t('passbook.list.infantAndOpening', { date })
              : t('passbook.list.ageAndOpening', { count: age, date })}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </View>
      <SplitRow style={isLargeText && styles.stackedBalance}>
        <Balance variant="amountMetric" color={phase === 'closed' ? 'textSecondary' : 'text'}>
          {formatAmount(ledger.balance)}
        </Balance>
        <AccountStatusChip account={account} />
      </SplitRow>
      {progress && <ProgressSummary progress={progress} />}
      {phase !== 'depositing' && (
        <AppText variant="caption" color="textSecondary">
          {t(`passbook.phase.${phase}.summary`, { date: formatDate(getAccountEndDate(profile)) })}
        </AppText>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, marginRight: -SPACING.sm },
  stackedBalance: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
});
