import {
  findNextRevivalDate,
  getFyOfDate,
  getLastDepositDate,
  type AccountSummary,
  type RevivalQuote,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

/** Returns why `quote` exceeds its FY's maximum and when it can be paid, or `undefined` if it fits. */
export function useNoRoomMessage(
  account: AccountSummary,
  quote: RevivalQuote | null,
): string | undefined {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  if (quote === null || quote.fitsFyRoom) return undefined;

  const nextDate = findNextRevivalDate(account, quote.date);
  return t(`revival.noRoom.${nextDate === null ? 'tooLate' : 'nextApril'}`, {
    amount: formatAmount(quote.depositTotal),
    room: formatAmount(quote.fyRoom),
    fy: getFyOfDate(quote.date),
    date: formatDate(nextDate ?? getLastDepositDate(account.profile)),
  });
}
