import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, ListRow } from '@/components/ui';
import { compareByDate, type Account } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { SPACING } from '@/theme';

import { useArrearsMarks } from './useArrearsMarks';

export function PaidArrearsList({ account }: { account: Account }) {
  const t = useTranslator();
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
          <View key={deposit.id}>
            <ListRow
              accessible
              icon="check"
              tone="success"
              title={date}
              subtitle={t('revival.paidArrears.detail', {
                fys: (deposit.revivedFys ?? []).join(', '),
              })}
              value={formatAmount(deposit.amount)}
            />
            <Button
              variant="text"
              label={t('revival.paidArrears.unmark')}
              aria-label={t('revival.paidArrears.unmarkDeposit', { date })}
              style={styles.action}
              onPress={() => unmarkArrears(deposit)}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginRight: SPACING.xs },
});
