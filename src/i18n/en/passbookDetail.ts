export const passbookDetail = {
  detail: {
    balance: 'Estimated balance',
    labelWithSuffix: '{{label}} · account ending {{suffix}}',
    accrued: '<interest>+ {{amount}}</interest> earned since {{month}}, added on 31\u00A0March',
    accruedUntilMaturity:
      '<interest>+ {{amount}}</interest> earned since {{month}}, added at maturity',
    noAccruedInterest: 'Interest is added every 31\u00A0March',
    missedMessage: 'The account is in default, but still earns interest.',
    revive: 'Revive',
    addDeposit: 'Add deposit',
    views: {
      label: 'Show',
      entries: 'Entries',
      years: 'Year by year',
      plans: 'Plans',
    },
  },
  menu: {
    copy: 'Copy the paper passbook',
    match: 'Match with your paper passbook',
    earlierDeposit: 'Add an earlier deposit',
    withdrawal: 'Record a withdrawal',
    statement: 'Share a statement',
    planner: 'Open in Planner',
    reminders: 'Reminders',
  },
  thisYear: {
    title: 'This year · {{fy}}',
    ofMaximum: 'of {{maximum}}',
    paid: '{{amount}} minimum paid',
    due: '{{amount}} minimum due',
    advice: {
      limitReached: "You have used all of this year's limit.",
      due_one: '{{count}} day left. Deposit {{amount}} by {{date}}, or this year counts as missed.',
      due_other:
        '{{count}} days left. Deposit {{amount}} by {{date}}, or this year counts as missed.',
      dueAfterArrears:
        "Arrears do not count toward this year's minimum. Deposit {{amount}} by {{date}}.",
      dueToday: 'Deposit {{amount}} today, or this year counts as missed.',
      lastDay: 'Today is the last day to deposit this year.',
      lastDays_one: '{{count}} day left. The last day to deposit this year is {{date}}.',
      lastDays_other: '{{count}} days left. The last day to deposit this year is {{date}}.',
      cutoff_one: "{{count}} day left. A deposit by {{date}} earns {{month}}'s interest.",
      cutoff_other: "{{count}} days left. A deposit by {{date}} earns {{month}}'s interest.",
    },
  },
  entries: {
    withdrawal: 'Withdrawal',
    arrears: 'Arrears for {{fys}}',
    deleteTitle: 'Delete this entry?',
    deleteMessage: '{{amount}} on {{date}}',
    deleted: {
      deposit: 'Deposit deleted',
      withdrawal: 'Withdrawal deleted',
    },
    empty: {
      title: 'No entries yet',
      message:
        'Already have a paper passbook? Bring in her balance or every line in a few minutes.',
    },
  },
  year: {
    title: 'Year {{fy}}',
    current: 'This year',
    defaulted: 'Defaulted – see revival rules',
    notRecorded: 'Not recorded',
    revived: 'Revived',
    confirmed: 'Confirmed',
    noFigures:
      'The deposits of {{fy}} are not recorded here. The balance you brought forward already includes them and their interest.',
    markMissed: 'This year was missed',
    markMissedHint: 'Turn on if her paper passbook shows no deposit in this year.',
    match: 'Match this year',
    matchHint: 'With her paper passbook',
    recordedOnly:
      'The interest below counts only what is recorded here. “Brought forward” is the difference from her paper passbook.',
    monthsTitle: 'Interest, month by month',
    columns: {
      month: 'Month',
      lowestBalance: 'Lowest balance',
      rate: 'Rate',
      interest: 'Interest',
    },
    monthSentence: 'Lowest balance {{balance}} at {{rate}} earns {{interest}}',
    monthState: {
      beforeOpening: 'Before the account opened',
      pending: 'Counted when the month ends',
      afterEnd: 'The account had ended',
    },
    assumedRate: '{{rate}} assumed',
    assumedRateCell: '{{rate}}\nassumed',
    assumedMessage_one:
      "{{count}} month uses the latest known rate. Confirm that quarter's rate once it is announced.",
    assumedMessage_other:
      "{{count}} months use the latest known rate. Confirm each quarter's rate once it is announced.",
    openRates: 'Rates',
    rounding:
      'Before any rounding, the months add up to {{exact}}. That is rounded once, to the nearest rupee: {{rounded}}.',
    rule: 'Each month earns a twelfth of the yearly rate on its lowest balance from the close of the {{day}}th to the end of the month.',
    ruleWithChange:
      'Each month earns a twelfth of the yearly rate on its lowest balance from the close of the {{day}}th (the {{laterDay}}th from January) to the end of the month.',
    missing: {
      title: 'No such year in this account',
      message: 'Choose a year under “Year by year” in her passbook.',
      action: 'Open her passbook',
    },
  },
} as const;
