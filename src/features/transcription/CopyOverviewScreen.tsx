import { router } from 'expo-router';

import { Button, Footnote, ListGroup, ListRow, Notice, Screen } from '@/components/ui';
import { getFyEndDate, getFyOfDate, getFyStartDate, getStartingBalanceFy } from '@/domain';
import {
  getProfileHref,
  getProfileScreenHref,
  type AccountScreenProps,
} from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useToday } from '@/stores';

import { RecordedBalanceCard } from './RecordedBalanceCard';

export function CopyOverviewScreen({ account }: AccountScreenProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const today = useToday();
  const { profile, deposits, confirmedBalances, phase } = account;
  const currentFy = getFyOfDate(today);
  const balanceFy = getStartingBalanceFy(profile, today);
  const startingBalance = confirmedBalances.find(({ fy }) => fy === balanceFy);
  const hasRecords = deposits.length > 0 || confirmedBalances.length > 0;
  const needsCurrentDeposits =
    startingBalance !== undefined &&
    phase === 'depositing' &&
    !deposits.some(({ fy }) => fy === currentFy);

  function describeStartingBalance(date: string): string {
    if (!startingBalance) return t('transcription.balance.summary', { date });
    const amount = formatAmount(startingBalance.amount);
    return t('transcription.balance.savedSummary', { date, amount });
  }

  return (
    <Screen
      title={t('transcription.overview.title')}
      footer={
        <Button
          variant={hasRecords ? 'filled' : 'tonal'}
          label={t(hasRecords ? 'common.done' : 'transcription.overview.later')}
          onPress={() => router.dismissTo(getProfileHref(profile.id))}
        />
      }
    >
      <RecordedBalanceCard account={account} hasRecords={hasRecords} />
      {needsCurrentDeposits && (
        <Notice
          tone="primary"
          icon="calendar-plus"
          title={t('transcription.overview.nextStep.title')}
          message={t('transcription.overview.nextStep.message', {
            date: formatDate(getFyStartDate(currentFy)),
          })}
        />
      )}
      <ListGroup title={t(`transcription.overview.${hasRecords ? 'addMore' : 'chooseMethod'}`)}>
        {balanceFy !== null && (
          <ListRow
            icon={startingBalance ? 'check' : 'flag-outline'}
            tone="success"
            title={t('transcription.balance.title')}
            subtitle={describeStartingBalance(formatDate(getFyEndDate(balanceFy)))}
            onPress={() => router.navigate(getProfileScreenHref(profile.id, 'copy-balance'))}
          />
        )}
        <ListRow
          icon="repeat"
          title={t('transcription.repeat.title')}
          subtitle={t('transcription.repeat.summary')}
          onPress={() => router.navigate(getProfileScreenHref(profile.id, 'copy-repeat'))}
        />
        <ListRow
          icon="dialpad"
          tone="accent"
          title={t('transcription.lines.title')}
          subtitle={t('transcription.lines.summary')}
          onPress={() => router.navigate(getProfileScreenHref(profile.id, 'copy-lines'))}
        />
      </ListGroup>
      <Footnote>{t('transcription.overview.footnote')}</Footnote>
    </Screen>
  );
}
