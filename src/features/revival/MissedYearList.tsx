import { Footnote, ListGroup, ListRow } from '@/components/ui';
import { formatRupees, type AccountSummary } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

export function MissedYearList({ account }: { account: AccountSummary }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const defaults = account.standings.filter(({ status }) => status === 'defaulted');
  if (defaults.length === 0) return null;
  return (
    <>
      <ListGroup title={t('revival.missedYears.title', { count: defaults.length })}>
        {defaults.map(({ fy, minimum, paidTowardMinimum }) => (
          <ListRow
            key={fy}
            accessible
            icon="calendar-remove-outline"
            tone="warning"
            title={fy}
            subtitle={t('revival.missedYears.paid', {
              amount: formatAmount(paidTowardMinimum),
              minimum: formatRupees(minimum),
            })}
          />
        ))}
      </ListGroup>
      {account.phase === 'depositing' && <Footnote>{t('revival.stillEarns')}</Footnote>}
    </>
  );
}
