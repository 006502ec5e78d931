import { passbookDetail } from './passbookDetail';
import { passbookForms } from './passbookForms';

export const passbook = {
  ...passbookDetail,
  ...passbookForms,
  list: {
    addDaughter: 'Add daughter',
    hideAmounts: 'Hide amounts',
    showAmounts: 'Show amounts',
    savedFor_one: 'Saved for {{count}} daughter',
    savedFor_other: 'Saved for {{count}} daughters',
    deposited: 'Deposited',
    interestCredited: 'Interest credited',
    infantAndOpening: 'Under 1 year · opened {{date}}',
    ageAndOpening_one: '{{count}} year · opened {{date}}',
    ageAndOpening_other: '{{count}} years · opened {{date}}',
    thisYear: '{{amount}} this year',
    nothingThisYear: 'Nothing yet this year',
    roomLeft: '{{amount}} room left',
    limitReached: 'Limit reached',
    dueBy: '{{amount}} due by {{date}}',
    empty: {
      title: "Add your first daughter's profile",
      message: "Record deposits and see her balance grow, with each year's real interest rate.",
      restore: 'Restore from a backup',
    },
  },
  status: {
    paid: 'Minimum paid',
    due: 'Minimum due',
    lastYear: 'Last year for deposits',
    missed_one: '{{count}} year missed',
    missed_other: '{{count}} years missed',
  },
  phase: {
    depositsEnded: {
      chip: 'Deposits over',
      summary: 'Earns interest until it matures on {{date}}',
      title: 'The 15 years of deposits are over',
      message:
        'The last day was {{lastDepositDate}}. The balance earns interest until it matures on {{date}}.',
    },
    matured: {
      chip: 'Matured',
      summary: 'Matured on {{date}}',
      balance: 'Estimated maturity amount',
      title: 'Matured on {{date}}',
      message:
        'This figure counts no interest after that day. She can close the account at her post office or bank.',
    },
    closed: {
      chip: 'Closed',
      summary: 'Closed on {{date}} · not in the family total',
      balance: 'Estimated balance at closing',
      title: 'Closed on {{date}}',
      message:
        'Her entries stay here for your records. The account has no reminders and is not in the family total.',
    },
  },
  figures: {
    opening: 'Opening balance',
    deposit: 'Deposits',
    withdrawal: 'Withdrawn',
    interest: 'Interest',
    adjustment: 'Brought forward',
    closing: 'Closing balance',
    balanceToday: 'Balance today',
    accrued: 'Interest earned, not yet added',
  },
  confirmation: {
    title: 'Her balance will not change',
    message_one:
      'You confirmed the balance for {{fys}} from her paper passbook, and later years build on that figure.',
    message_other:
      'You confirmed the balances for {{fys}} from her paper passbook, and later years build on those figures.',
    remove_one: 'Remove the confirmation',
    remove_other: 'Remove these confirmations',
    removed_one: 'Confirmation removed',
    removed_other: '{{count}} confirmations removed',
  },
} as const;
