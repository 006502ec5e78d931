export const revival = {
  title: 'Revive the account',
  stillEarns: 'A defaulted account still earns the full rate of interest.',
  unrecordedYears:
    'Years shown as “Not recorded” are not counted here. If one was missed, mark it under Year by year.',
  clears: 'Clears {{fys}}',
  quote: {
    today: 'Take to the counter',
    fromDate: 'Take to the counter from {{date}}',
    balanceIncrease: "{{amount}} of it goes into {{name}}'s balance",
    lastDate: 'Revive by {{date}}',
    mayRise: 'Each further missed year adds to this amount.',
    arrears: 'Arrears',
    arrearsDetail_one: 'The minimum for {{count}} missed year',
    arrearsDetail_other: 'The minimum for {{count}} missed years',
    penalty: 'Penalty',
    penaltyDetail: '{{amount}} a year, not added to the balance',
    minimum: 'Minimum for {{fy}}',
    minimumDetail: 'Unpaid, so the counter collects it too',
    total: 'Total',
  },
  missedYears: {
    title_one: '{{count}} missed year',
    title_other: '{{count}} missed years',
    paid: '{{amount}} paid of the {{minimum}} minimum',
  },
  noRoom: {
    title: "The arrears do not fit this year's limit",
    nextApril:
      'The limit for {{fy}} has {{room}} left, and {{amount}} is needed. It can be paid from {{date}}.',
    tooLate:
      'The limit for {{fy}} has {{room}} left, and {{amount}} is needed. The last date to revive, {{date}}, comes before the next 1 April.',
  },
  notDefaulted: {
    title: 'Nothing to revive',
    message: "{{name}}'s account has no missed year.",
  },
  revived: {
    title: 'Account revived',
    message: "The arrears are paid, and {{name}}'s account has no missed year left.",
  },
  expired: {
    title: 'The account still earns interest',
    message:
      "The last date to revive {{name}}'s account was {{lastDate}}. Its balance earns the full rate until {{endDate}}.",
  },
  ended: {
    title: 'This account has ended',
    message:
      "{{name}}'s account ended on {{endDate}}, so it cannot be revived. It earned the full rate through the missed years.",
  },
  action: {
    record: 'Record the payment',
    recordEarlier: 'Record an earlier payment',
    recordEarlierHint: 'If you have already revived it',
    mark: 'Mark a deposit as arrears',
    markHint: 'If the payment is already recorded here',
    guide: 'Revival rules',
    guideHint: 'What the scheme says',
  },
  payment: {
    subtitle: 'Save it once you have paid at the counter.',
    date: 'Date paid',
  },
  markSheet: {
    title: 'Which deposit paid the arrears?',
    subtitle: 'The balance does not change.',
    leavesUnpaid: 'Leaves {{fy}} short of its own minimum',
    showMore: 'Show later deposits',
  },
  paidArrears: {
    title: 'Arrears paid',
    detail: 'For {{fys}}',
    unmark: 'Unmark',
    unmarkDeposit: 'Unmark the deposit of {{date}}',
  },
  toast: {
    recorded: 'Payment saved, with {{amount}} as deposits.',
    marked: 'Deposit marked as arrears.',
    unmarked: 'That deposit no longer counts as arrears.',
  },
} as const;
