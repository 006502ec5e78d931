import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow } from '@/components/ui';
import { compareByDate, type Account } from '@/domain';
import { useDateFormatter } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { useArrearsMarks } from './useArrearsMarks';

export function PaidArrearsList({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { unmarkArrears } = useArrearsMarks();
  const deposits = account.deposits.filter(({ revivedFys }) => revivedFys?.length);
  if (deposits.length === 0) return null;
  return (
    <ListGroup title={t('revival.paidArrears.title')}>
      {deposits.sort(compareByDate).map((deposit) => {
        const date = formatDate(deposit.date);
        return (
          <ListRow
            key={deposit.id}
            icon="check"
            tone="success"
            title={`${date} · ${formatAmount(deposit.amount)}`}
            subtitle={t('revival.paidArrears.detail', {
              fys: (deposit.revivedFys ?? []).join(', '),
            })}
            trailing={
              <Button
                variant="text"
                label={t('revival.paidArrears.unmark')}
                aria-label={t('revival.paidArrears.unmarkDeposit', { date })}
                onPress={() => unmarkArrears(deposit)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
