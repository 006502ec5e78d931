import { computeAccountLedger } from '../accountLedger';
import { getEarlierDate, type IsoDate } from '../dates';
import { addFys, getFyOfDate, getNextFyStartDate, type Fy } from '../financialYear';
import type { Rupees } from '../money';
import type { Rate } from '../rates';
import { FY_MAXIMUM, getAccountEndDate, getLastDepositDate, type AccountDates } from '../scheme';

/** Returns the account's latest FY that ran to 31 March, or `null` when it has none. */
export function getStartingBalanceFy(account: AccountDates, today: IsoDate): Fy | null {
  const fy = addFys(getFyOfDate(getEarlierDate(today, getAccountEndDate(account))), -1);
  return fy >= getFyOfDate(account.accountOpenDate) ? fy : null;
}

/** Returns the closing balance of `fy` with the FY maximum paid on each FY's first possible day. */
export function computeHighestBalance(
  account: AccountDates,
  fy: Fy,
  rates: readonly Rate[],
): Rupees {
  const { accountOpenDate } = account;
  const lastDepositFy = getFyOfDate(getLastDepositDate(account));
  const deposits = [];
  let date = accountOpenDate;
  while (getFyOfDate(date) <= fy && getFyOfDate(date) <= lastDepositFy) {
    deposits.push({ date, amount: FY_MAXIMUM });
    date = getNextFyStartDate(getFyOfDate(date));
  }
  return computeAccountLedger({
    accountOpenDate,
    asOfDate: getNextFyStartDate(fy),
    deposits,
    withdrawals: [],
    confirmedBalances: [],
    rates,
  }).balance;
}
