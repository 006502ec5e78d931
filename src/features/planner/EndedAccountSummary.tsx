import { Notice } from '@/components/ui';
import { getAccountEndDate, type AccountSummary } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import { BalanceHeroCard } from './BalanceHeroCard';
import { Timeline } from './Timeline';
import { WithdrawalLinks } from './WithdrawalLinks';

const NOTICE_APPEARANCES = {
  matured: { tone: 'success', icon: 'sprout-outline' },
  closed: { tone: 'primary', icon: 'lock-outline' },
} as const;

export function EndedAccountSummary({ account }: { account: AccountSummary }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const phase = account.phase === 'closed' ? 'closed' : 'matured';
  const date = formatDate(getAccountEndDate(account.profile));
  return (
    <>
      <BalanceHeroCard
        account={account}
        finalLedger={account.ledger}
        caption={t(`planner.ended.${phase}.caption`)}
        detail={t(`planner.ended.${phase}.detail`, { date })}
      />
      <Notice
        {...NOTICE_APPEARANCES[phase]}
        title={t(`planner.ended.${phase}.title`)}
        message={t(`planner.ended.${phase}.message`)}
      />
      <Timeline account={account} />
      <WithdrawalLinks account={account} />
    </>
  );
}
