import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ui';
import { compareByDate, isEligibleToWithdraw, type AccountSummary } from '@/domain';
import { getGuideSectionHref, getProfileScreenHref } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

function GuidanceRows() {
  const t = useTranslator();
  return (
    <>
      <ListRow
        icon="book-open-variant"
        tone="warning"
        title={t('planner.actions.rules')}
        subtitle={t('planner.actions.rulesDetail')}
        onPress={() => router.navigate(getGuideSectionHref('withdrawal'))}
      />
      <ListRow
        accessible
        icon="file-document-outline"
        tone="neutral"
        title={t('planner.actions.documents')}
        subtitle={t('planner.actions.documentsDetail')}
      />
    </>
  );
}

/** The recorded withdrawals, newest first, and links to record one and to read the rules. */
export function WithdrawalLinks({ account }: { account: AccountSummary }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { profile, ledgerInput, hasEnded } = account;
  const withdrawals = [...account.withdrawals].sort(compareByDate).reverse();

  function openWithdrawalForm(params?: { withdrawalId: string }): void {
    router.navigate(getProfileScreenHref(profile.id, 'withdrawal', params));
  }

  return (
    <ListGroup title={t('planner.actions.title')}>
      {withdrawals.map(({ id, date, amount, note }) => (
        <ListRow
          key={id}
          icon="school-outline"
          tone="accent"
          title={formatDate(date)}
          subtitle={note}
          subtitleLineCount={2}
          value={`−${formatAmount(amount)}`}
          onPress={() => openWithdrawalForm({ withdrawalId: id })}
        />
      ))}
      <ListRow
        icon="plus"
        title={t('planner.actions.record')}
        subtitle={t('planner.actions.recordDetail')}
        onPress={() => openWithdrawalForm()}
      />
      {!hasEnded && !isEligibleToWithdraw(profile, ledgerInput.asOfDate) && (
        <ListRow
          icon="certificate-outline"
          tone="success"
          title={t('planner.actions.tenthPassed')}
          subtitle={t('planner.actions.tenthPassedDetail')}
          onPress={() => router.navigate(getProfileScreenHref(profile.id, 'edit'))}
        />
      )}
      {!hasEnded && <GuidanceRows />}
    </ListGroup>
  );
}
