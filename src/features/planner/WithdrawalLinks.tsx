import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { compareByDate, isEligibleToWithdraw, type AccountSummary } from '@/domain';
import { getGuideSectionHref, getProfileScreenHref } from '@/features/navigation';
import { useDateFormatter } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

interface WithdrawalLinksProps {
  account: AccountSummary;
  /** Leaves out the guidance on making a withdrawal. */
  hasEnded?: boolean;
}

/** The recorded withdrawals, newest first, with the way to record one and to make one. */
export const WithdrawalLinks = memo(function WithdrawalLinks({
  account,
  hasEnded = false,
}: WithdrawalLinksProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { profile, ledgerInput } = account;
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
      {!hasEnded && (
        <>
          {!isEligibleToWithdraw(profile, ledgerInput.asOfDate) && (
            <ListRow
              icon="certificate-outline"
              tone="success"
              title={t('planner.actions.tenthPassed')}
              subtitle={t('planner.actions.tenthPassedDetail')}
              onPress={() => router.navigate(getProfileScreenHref(profile.id, 'edit'))}
            />
          )}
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
      )}
    </ListGroup>
  );
});
