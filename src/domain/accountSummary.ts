import { toLedgerInput, type Account } from './account';
import { computeAccountLedger, type AccountLedger, type AccountLedgerInput } from './accountLedger';
import type { IsoDate } from './dates';
import { listFyStandings, type FyStanding } from './fyStatus';
import type { Rate } from './rates';
import { getAccountPhase, hasAccountEnded, type AccountPhase } from './scheme';

/** An account with everything that is derived from it on one date. */
export interface AccountSummary extends Account {
  ledgerInput: AccountLedgerInput;
  ledger: AccountLedger;
  /** One for each of `ledger.rows`. */
  standings: FyStanding[];
  phase: AccountPhase;
  /** The account has matured or was closed. */
  hasEnded: boolean;
}

export function summarizeAccount(
  account: Account,
  rates: readonly Rate[],
  today: IsoDate,
): AccountSummary {
  const ledgerInput = toLedgerInput(account, rates, today);
  const ledger = computeAccountLedger(ledgerInput);
  return {
    ...account,
    ledgerInput,
    ledger,
    standings: listFyStandings(account, ledger.rows, today),
    phase: getAccountPhase(account.profile, today),
    hasEnded: hasAccountEnded(account.profile, today),
  };
}
