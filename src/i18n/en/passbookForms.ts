export const passbookForms = {
  profileForm: {
    editTitle: 'Edit profile',
    name: 'Name',
    dob: 'Date of birth',
    accountOpenDate: 'Account opening date',
    accountOpenDateHint: 'Use the date printed in her paper passbook.',
    accountSuffix: 'Last 4 digits (optional)',
    accountSuffixHint: 'Only the last 4 digits of the account number.',
    branchName: 'Branch name (optional)',
    tenthPassed: '10th standard completed',
    tenthPassedHint: 'Allows the 50% withdrawal before she is 18',
    isClosed: 'Account closed early',
    isClosedHint: 'Ends its interest and reminders',
    accountCloseDate: 'Closing date',
    privacy: 'Her details stay on this phone.',
    saved: 'Profile saved',
    warnings: {
      notAfterBirth:
        'The opening date should be after her date of birth. Check both dates; you can still save.',
      aboveAgeLimit:
        'She must be under 10 when the account is opened. Check both dates; you can still save.',
    },
    errors: {
      name: 'Enter her name.',
      tooLong: 'Use at most {{maximum}} characters.',
      dob: 'Choose her date of birth.',
      accountSuffix: 'Enter just the last 4 digits of the account number, or leave this empty.',
      accountCloseDate: 'Choose the day the account was closed.',
      closedBeforeOpening: 'Choose a day after the opening date.',
      closedAfterMaturity:
        'The account had matured by then. Choose an earlier day, or turn this off.',
      entryBeforeOpening:
        'Her entry of {{date}} is before this date. Choose an earlier date, or change that entry first.',
      entryAfterPeriod:
        'Her entry of {{date}} would be too late for an account opened then. Choose a later date, or change that entry first.',
      entryAfterClosing:
        'Her entry of {{date}} must come before the closing date. Choose a later date, or change that entry first.',
      balanceOutsidePeriod:
        'Her confirmed balance for {{fy}} would fall outside the account. Choose another date, or remove that confirmation first.',
    },
    delete: {
      action: 'Delete profile',
      title: "Delete {{name}}'s profile?",
      message:
        'Her deposits, withdrawals, plans and reminders are deleted from this phone too. This cannot be undone.',
      done: "{{name}}'s profile deleted",
    },
  },
  depositForm: {
    addTitle: 'Add deposit for {{name}}',
    editTitle: 'Edit deposit',
    amount: 'Amount',
    date: 'Date credited',
    room: {
      thisYear: "{{amount}} left of this year's limit",
      otherYear: '{{amount}} left of the limit for {{fy}}',
    },
    leaves: {
      thisYear: "Leaves {{amount}} of this year's limit",
      otherYear: 'Leaves {{amount}} of the limit for {{fy}}',
    },
    sameAsLast: 'Same as last',
    fillLimit: 'Fill the limit',
    earning: {
      byCutoff: 'By the {{day}}th, so it earns interest from {{month}}.',
      afterCutoff: 'After the {{day}}th, so it starts earning in {{month}}.',
    },
    saveAndAdd: 'Save and add another',
    saved: 'Saved {{amount}} for {{date}}',
    delete: 'Delete deposit',
    arrears: {
      kept: 'This deposit pays the arrears for {{fys}}.',
      review: 'Review arrears',
      lost: 'With this change it no longer pays the arrears for {{fys}}, which will show as defaulted again.',
    },
    ended: {
      depositsEnded: 'The 15 years of deposits are over',
      matured: 'This account has matured',
      closed: 'This account is closed',
      message: 'You can still record a deposit that was made by {{date}}.',
    },
    errors: {
      aboveCap:
        'That takes her total over the {{maximum}} limit for {{fy}}. Up to {{room}} still fits.',
      capReached:
        'The {{maximum}} limit for {{fy}} is already used. Nothing more fits in that year.',
      belowMinimum:
        'Enter at least {{minimum}}. To record a smaller entry, copy it from the paper passbook.',
      overdrawn: "Her balance would go below zero in {{fy}}. Change that year's withdrawal first.",
      beforeOpening: 'The account was opened on {{openDate}}. Choose that day or a later one.',
      inFuture: 'Choose today or an earlier day.',
      afterDepositPeriod:
        'The deposit period ended on {{lastDate}}. Choose that day or an earlier one.',
    },
    missing: 'This deposit is no longer here',
  },
} as const;
