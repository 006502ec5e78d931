import { useLocalSearchParams } from 'expo-router';

import { Button, EmptyState, goBack, Screen } from '@/components/ui';
import { getFyOfDate, getNextFyStartDate, listMatchableFys } from '@/domain';
import type { AccountScreenProps } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';

import { MatchForm } from './MatchForm';

function NoPastYearScreen({ account: { profile } }: AccountScreenProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const firstMatchDate = getNextFyStartDate(getFyOfDate(profile.accountOpenDate));
  return (
    <Screen
      title={t('reconciliation.title')}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <EmptyState
        icon="book-clock-outline"
        title={t('reconciliation.noPastYear.title')}
        message={t('reconciliation.noPastYear.message', {
          name: profile.name,
          date: formatDate(firstMatchDate),
        })}
      />
    </Screen>
  );
}

/** Compares the paper passbook with the FY that the `fy` parameter names, or the latest past FY. */
export function MatchScreen({ account }: AccountScreenProps) {
  const params = useLocalSearchParams();
  const fys = listMatchableFys(account);
  const fy = fys.find((matchableFy) => matchableFy === params.fy) ?? fys[0];
  const row = account.ledger.rows.find((ledgerRow) => ledgerRow.fy === fy);
  return row ? <MatchForm account={account} row={row} /> : <NoPastYearScreen account={account} />;
}
