import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Notice, type PressHandler } from '@/components/ui';
import {
  getNextFyStartDate,
  listDefaultsClearedBy,
  type AccountSummary,
  type BalanceComparison,
} from '@/domain';
import { ConfirmedBalanceNotice } from '@/features/entries';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

interface AcceptanceCardProps {
  account: AccountSummary;
  comparison: BalanceComparison;
  onAccept: PressHandler;
}

/** Offers to store a printed balance that differs, and says what that would change. */
export function AcceptanceCard({ account, comparison, onAccept }: AcceptanceCardProps) {
  const t = useTranslator();
  const { fy, printedBalance } = comparison;
  const clearedFys = listDefaultsClearedBy(account, { fy, amount: printedBalance });
  return (
    <Card>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {t('reconciliation.adjustment.offer')}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('reconciliation.adjustment.preview')}
        </AppText>
      </View>
      {clearedFys.length > 0 && (
        <Notice
          message={t('reconciliation.adjustment.clearsDefaults', { fys: clearedFys.join(', ') })}
        />
      )}
      <ConfirmedBalanceNotice account={account} date={getNextFyStartDate(fy)} />
      <Button variant="tonal" label={t('reconciliation.action.accept')} onPress={onAccept} />
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xs } });
