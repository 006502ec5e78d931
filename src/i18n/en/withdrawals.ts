export const withdrawals = {
  addTitle: 'Withdrawal for {{name}}',
  editTitle: 'Edit withdrawal',
  amount: 'Amount',
  date: 'Date withdrawn',
  limitHint: 'She can take up to {{limit}} in {{fy}}',
  useLimit: 'Use the full limit',
  footnote: 'This only records a withdrawal made at the post office or bank. No money is moved.',
  saved: 'Withdrawal of {{amount}} saved for {{date}}',
  delete: 'Delete withdrawal',
  dateProblem: {
    beforeOpening: 'The account was opened on {{openDate}}. Choose that day or a later one.',
    afterEnd: 'The account ended on {{endDate}}. Choose an earlier day.',
    inFuture: 'Choose today or an earlier day.',
  },
  aboveBalance: 'Enter at most {{balance}}, her balance on that date.',
  laterOverdraft: 'This leaves too little for her withdrawal in {{fy}}. Enter a smaller amount.',
  warningTitle: 'Outside the rules. You can still save.',
  warning: {
    notEligible:
      'She is under 18 on this date, and her profile does not say 10th standard completed.',
    aboveLimit: 'This is over the {{fy}} limit of {{limit}}.',
    noPreviousBalance:
      'There was no balance in the previous year, so nothing is allowed in {{fy}}.',
    instalmentTaken: 'Another withdrawal is recorded in {{fy}}. Only one is allowed each year.',
    instalmentPeriodEnded: 'The five years for instalments ended before {{fy}}.',
    limitUsed: 'Her earlier withdrawals have used all that is allowed.',
    accountEnded: 'The account had ended by this date.',
    affectsLaterWithdrawal: 'With this one, a later withdrawal goes over its limit.',
  },
  missing: 'This withdrawal is no longer here',
} as const;
