import { router } from 'expo-router';

import { Card, ListRow, Notice } from '@/components/ui';
import { countMissedYears, getAccountEndDate, getFyProgress, getLastDepositDate } from '@/domain';
import { getProfileScreenHref, type AccountScreenProps } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useToday } from '@/stores';

import { PHASE_APPEARANCES } from '../phaseAppearances';
import { BalanceCard } from './BalanceCard';
import { ThisYearCard } from './ThisYearCard';

/** The cards above the entries: the balance, then this FY or the account's finished state. */
export function AccountOverview({ account }: AccountScreenProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const progress = getFyProgress(account, useToday());
  const { profile, phase } = account;
  const missedYearCount = countMissedYears(account);
  const dates = {
    date: formatDate(getAccountEndDate(profile)),
    lastDepositDate: formatDate(getLastDepositDate(profile)),
  };

  return (
    <>
      <BalanceCard account={account} />
      {phase === 'depositing' && missedYearCount > 0 && (
        <Notice
          title={t('passbook.status.missed', { count: missedYearCount })}
          message={t('passbook.detail.missedMessage')}
          action={{
            label: t('passbook.detail.revive'),
            onPress: () => router.navigate(getProfileScreenHref(profile.id, 'revive')),
          }}
        />
      )}
      {progress && <ThisYearCard progress={progress} />}
      {phase !== 'depositing' && (
        <Card holdsRows>
          <ListRow
            {...PHASE_APPEARANCES[phase]}
            title={t(`passbook.phase.${phase}.title`, dates)}
            subtitle={t(`passbook.phase.${phase}.message`, dates)}
          />
        </Card>
      )}
    </>
  );
}
