import { useTranslation } from 'react-i18next';

import { findNextRevivalDate, getFyOfDate, type AccountSummary, type RevivalQuote } from '@/domain';
import { useDateFormatter } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

/** Returns why `quote` exceeds its FY's maximum and when it can be paid, or `undefined` if it fits. */
export function useNoRoomMessage(
  account: AccountSummary,
  quote: RevivalQuote | null,
): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  if (quote === null || quote.fitsFyRoom) return undefined;

  const nextDate = findNextRevivalDate(account, quote.date);
  const values = {
    amount: formatAmount(quote.depositTotal),
    room: formatAmount(quote.fyRoom),
    fy: getFyOfDate(quote.date),
  };
  return nextDate === null
    ? t('revival.noRoom.tooLate', values)
    : t('revival.noRoom.nextApril', { ...values, date: formatDate(nextDate) });
}
