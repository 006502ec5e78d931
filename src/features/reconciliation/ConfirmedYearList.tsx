import { StyleSheet, View } from 'react-native';

import { IconButton, ListGroup, ListRow } from '@/components/ui';
import type { AccountSummary } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { SPACING } from '@/theme';

import { useConfirmations } from './useConfirmations';

export function ConfirmedYearList({ account }: { account: AccountSummary }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const { removeConfirmation } = useConfirmations(account);
  if (account.confirmedBalances.length === 0) return null;
  const newestFirstConfirmations = [...account.confirmedBalances].sort((left, right) =>
    left.fy < right.fy ? 1 : -1,
  );

  return (
    <ListGroup title={t('reconciliation.confirmedYears.title')}>
      {newestFirstConfirmations.map((confirmation) => {
        const { id, fy, amount } = confirmation;
        const adjustment = account.ledger.rows.find((row) => row.fy === fy)?.adjustment ?? 0;
        const isMatch = adjustment === 0;
        const direction = adjustment < 0 ? 'less' : 'more';
        return (
          <ListRow
            key={id}
            icon={isMatch ? 'check-decagram-outline' : 'scale-balance'}
            tone={isMatch ? 'success' : 'primary'}
            title={`${fy}: ${formatAmount(amount)}`}
            subtitle={t(`reconciliation.confirmedYears.${isMatch ? 'matched' : direction}`, {
              amount: formatAmount(Math.abs(adjustment)),
            })}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  icon="trash-can-outline"
                  color="textSecondary"
                  label={t('reconciliation.confirmedYears.remove', { fy })}
                  onPress={() => removeConfirmation(confirmation)}
                />
              </View>
            }
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ removeButton: { marginHorizontal: -SPACING.md } });
