import { router } from 'expo-router';
import { useWatch, type Control } from 'react-hook-form';

import { Footnote, Notice } from '@/components/ui';
import {
  getCutoffDay,
  getFirstEarningMonth,
  getLastDepositDate,
  getMonthIndex,
  keepValidRevivedFys,
  parseRupees,
  type Deposit,
  type IsoDate,
} from '@/domain';
import { getProfileScreenHref, type AccountScreenProps } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';

import type { DepositFormValues } from './depositFormValues';

export function EarningFootnote({ date }: { date: IsoDate }) {
  const t = useTranslator();
  const { formatMonthName } = useDateFormatter();
  const monthIndex = getMonthIndex(date);
  const earningMonth = getFirstEarningMonth(date);
  const timing = earningMonth === monthIndex ? 'byCutoff' : 'afterCutoff';
  const values = { day: getCutoffDay(monthIndex), month: formatMonthName(earningMonth) };
  return <Footnote>{t(`passbook.depositForm.earning.${timing}`, values)}</Footnote>;
}

/** Renders nothing while the account takes deposits. */
export function DepositsEndedNotice({ account: { profile, phase } }: AccountScreenProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  if (phase === 'depositing') return null;
  return (
    <Notice
      icon="flag-checkered"
      title={t(`passbook.depositForm.ended.${phase}`)}
      message={t('passbook.depositForm.ended.message', {
        date: formatDate(getLastDepositDate(profile)),
      })}
    />
  );
}

interface ArrearsNoticeProps {
  control: Control<DepositFormValues>;
  deposit: Deposit;
  /** The date in the form. */
  date: IsoDate;
}

/** Names the years whose arrears `deposit` pays, or those that its edit would no longer pay. */
export function ArrearsNotice({ control, deposit, date }: ArrearsNoticeProps) {
  const t = useTranslator();
  const amount = parseRupees(useWatch({ control, name: 'amountText' })) ?? deposit.amount;
  const { revivedFys = [] } = deposit;
  if (revivedFys.length === 0) return null;
  const keptFys = keepValidRevivedFys(revivedFys, { amount, date });
  const lostFys = revivedFys.filter((fy) => !keptFys.includes(fy));
  if (lostFys.length > 0) {
    return (
      <Notice
        isAnnounced
        message={t('passbook.depositForm.arrears.lost', { fys: lostFys.join(', ') })}
      />
    );
  }
  return (
    <Notice
      isAnnounced
      tone="primary"
      icon="history"
      message={t('passbook.depositForm.arrears.kept', { fys: keptFys.join(', ') })}
      action={{
        label: t('passbook.depositForm.arrears.review'),
        onPress: () => router.navigate(getProfileScreenHref(deposit.profileId, 'revive')),
      }}
    />
  );
}
