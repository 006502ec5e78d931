import { summarizeAccount, type AccountSummary } from '../accountSummary';
import { compareByDate, getEarlierDate, type IsoDate } from '../dates';
import { getFyRoom } from '../depositRules';
import { getFyOfDate, getFyStartDate, getNextFyStartDate, type Fy } from '../financialYear';
import { getAmountDue, sumArrears } from '../fyStatus';
import type { Rupees } from '../money';
import type { Deposit } from '../records';
import { getLastDepositDate, isFyMinimumRequired } from '../scheme';

export const REVIVAL_PENALTY_PER_FY: Rupees = 50;

/** The cost of reviving an account on `date`. */
export interface RevivalQuote {
  date: IsoDate;
  /** The defaulted FYs that ended before `date`, oldest first. */
  fys: Fy[];
  arrears: Rupees;
  penalty: Rupees;
  /** The part of the minimum of the FY of `date` that was unpaid on `date`. */
  currentMinimum: Rupees;
  /** The part of `total` that enters the balance. */
  depositTotal: Rupees;
  total: Rupees;
  /** What the FY of `date` can still take. */
  fyRoom: Rupees;
  fitsFyRoom: boolean;
}

/**
 * Whether a defaulted account can be revived from today.
 * - `deferred`: the arrears exceed this FY's room, so `quote` is that of the next 1 April.
 * - `blocked`: they exceed it, and the deposit period ends before the next 1 April.
 */
export type RevivalOutlook =
  | { kind: 'notDefaulted' }
  | { kind: 'expired' }
  | { kind: 'payable'; quote: RevivalQuote }
  | { kind: 'deferred'; quote: RevivalQuote; todayQuote: RevivalQuote }
  | { kind: 'blocked'; todayQuote: RevivalQuote };

/** A recorded deposit that is large enough to have paid the arrears of `fys`. */
export interface ArrearsCandidate {
  deposit: Deposit;
  fys: Fy[];
  /** Without the arrears, the deposit's own FY would fall below its minimum. */
  leavesOwnFyUnpaid: boolean;
}

function listDefaultedFysBefore({ standings }: AccountSummary, endFy: Fy): Fy[] {
  return standings
    .filter(({ fy, status }) => status === 'defaulted' && fy < endFy)
    .map(({ fy }) => fy);
}

function getUnpaidMinimum(account: AccountSummary, date: IsoDate): Rupees {
  const standing = summarizeAccount(account, account.ledgerInput.rates, date).standings.at(-1);
  return standing ? getAmountDue(standing) : 0;
}

export function quoteRevival(account: AccountSummary, date: IsoDate): RevivalQuote {
  const paymentFy = getFyOfDate(date);
  const fys = listDefaultedFysBefore(account, paymentFy);
  const arrears = sumArrears(fys);
  const penalty = fys.length * REVIVAL_PENALTY_PER_FY;
  const currentMinimum = getUnpaidMinimum(account, date);
  const depositTotal = arrears + currentMinimum;
  const fyRoom = getFyRoom(account.deposits, paymentFy);
  return {
    date,
    fys,
    arrears,
    penalty,
    currentMinimum,
    depositTotal,
    total: depositTotal + penalty,
    fyRoom,
    fitsFyRoom: depositTotal <= fyRoom,
  };
}

/** Returns the 1 April after `date`, or `null` if the deposit period ends before it. */
export function findNextRevivalDate({ profile }: AccountSummary, date: IsoDate): IsoDate | null {
  const nextApril = getNextFyStartDate(getFyOfDate(date));
  return nextApril <= getLastDepositDate(profile) ? nextApril : null;
}

export function getRevivalOutlook(account: AccountSummary): RevivalOutlook {
  const today = account.ledgerInput.asOfDate;
  const todayQuote = quoteRevival(account, today);
  if (todayQuote.fys.length === 0) return { kind: 'notDefaulted' };
  if (account.phase !== 'depositing') return { kind: 'expired' };
  if (todayQuote.fitsFyRoom) return { kind: 'payable', quote: todayQuote };
  const nextDate = findNextRevivalDate(account, today);
  return nextDate === null
    ? { kind: 'blocked', todayQuote }
    : { kind: 'deferred', quote: quoteRevival(account, nextDate), todayQuote };
}

export interface RevivalDateRange {
  minimumDate: IsoDate;
  maximumDate: IsoDate;
}

/** Returns the dates up to today on which a revival can have been paid, or `null` if none. */
export function findRevivalDateRange(account: AccountSummary): RevivalDateRange | null {
  const firstDefault = account.standings.find(({ status }) => status === 'defaulted');
  const minimumDate = firstDefault && findNextRevivalDate(account, getFyStartDate(firstDefault.fy));
  if (!minimumDate) return null;
  const today = account.ledgerInput.asOfDate;
  return { minimumDate, maximumDate: getEarlierDate(today, getLastDepositDate(account.profile)) };
}

interface RevivalPayment extends Pick<Deposit, 'profileId' | 'method' | 'createdAt'> {
  arrearsId: string;
  minimumId: string;
}

/** Returns the arrears deposit, then the current minimum if it is unpaid. Neither has the penalty. */
export function buildRevivalDeposits(quote: RevivalQuote, payment: RevivalPayment): Deposit[] {
  const { arrearsId, minimumId, ...paymentFields } = payment;
  const fields = { ...paymentFields, date: quote.date, fy: getFyOfDate(quote.date) };
  const arrearsDeposit = { ...fields, id: arrearsId, amount: quote.arrears, revivedFys: quote.fys };
  const minimumDeposit = { ...fields, id: minimumId, amount: quote.currentMinimum };
  return quote.currentMinimum > 0 ? [arrearsDeposit, minimumDeposit] : [arrearsDeposit];
}

/** Lists the unmarked deposits that cover every FY defaulted before them, oldest first. */
export function listArrearsCandidates(account: AccountSummary): ArrearsCandidate[] {
  const unmarkedDeposits = account.deposits
    .filter((deposit) => !deposit.revivedFys?.length)
    .sort(compareByDate);

  return account.standings.flatMap((standing) => {
    const fys = listDefaultedFysBefore(account, standing.fy);
    if (fys.length === 0) return [];
    const arrears = sumArrears(fys);
    const leavesOwnFyUnpaid =
      isFyMinimumRequired(account.profile, standing.fy) &&
      standing.paidTowardMinimum - arrears < standing.minimum;
    return unmarkedDeposits
      .filter(({ fy, amount }) => fy === standing.fy && amount >= arrears)
      .map((deposit) => ({ deposit, fys, leavesOwnFyUnpaid }));
  });
}
