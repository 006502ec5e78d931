export const reconciliation = {
  title: 'Match with passbook',
  purpose:
    'If the two agree, the year is marked as confirmed. If they do not, Tanaya looks for the cause.',
  noPastYear: {
    title: 'No finished year yet',
    message:
      "{{name}}'s first interest is added on 31 March. Come back from {{date}}, with her passbook updated.",
  },
  form: {
    year: 'Financial year',
    confirmedYear: '{{fy}} (confirmed)',
    balance: 'Printed balance, {{date}}',
    balanceHint: "Copy it from the line that adds that year's interest.",
    invalidBalance: 'Enter the printed balance in whole rupees.',
  },
  action: {
    check: 'Check balance',
    confirm: 'Confirm this year',
    accept: "Accept the passbook's figure",
    change: 'Change figure',
  },
  summary: {
    computedOn: "{{name}}'s estimated balance, {{date}}",
    deposited: "Year's deposits",
    interest: "Year's interest",
    closing: 'Closing balance',
    difference: 'Difference',
    confirmed: 'Confirmed',
    printed: 'Paper passbook',
    computed: 'Your entries',
  },
  difference: {
    none: 'The passbook and your entries agree to the rupee.',
    less: 'The passbook shows {{amount}} less than your entries.',
    more: 'The passbook shows {{amount}} more than your entries.',
    lostMonth:
      'The passbook shows {{amount}} less, which is one lost month of interest on a deposit.',
    gainedMonth:
      'The passbook shows {{amount}} more, which is one extra month of interest on a deposit.',
    extraDeposit: 'The passbook shows {{amount}} less, which is one deposit with its interest.',
    extraAmount: 'The passbook shows {{amount}} less, which is the amount of one deposit.',
    missingDeposit: 'The passbook shows {{amount}} more, which is one deposit with its interest.',
    missingAmount: 'The passbook shows {{amount}} more, which is the amount of one deposit.',
    uncreditedInterest: "The passbook shows {{amount}} less, which is that year's interest.",
  },
  cause: {
    lostMonth: 'Likely cause: credited late',
    gainedMonth: 'Likely cause: credited earlier',
    extraDeposit: 'Likely cause: one deposit too many',
    extraAmount: 'Likely cause: one deposit too many',
    missingDeposit: 'Likely cause: a deposit is missing',
    missingAmount: 'Likely cause: a deposit is missing',
    uncreditedInterest: 'Likely cause: the line before the interest',
    unknown: 'No single entry explains it',
    openEntry: 'Fix the {{date}} entry',
    showMore: 'Show more entries',
    addDeposit: 'Add the missing deposit',
    addDepositHint: 'Use the date in the passbook',
    openYear: 'See {{fy}} month by month',
  },
  advice: {
    lostMonth_one:
      "It may have been credited too late for that month's interest, as when a cheque clears late. Check its date in the passbook.",
    lostMonth_other:
      "Any one of these may have been credited too late for its month's interest, as when a cheque clears late. Check their dates in the passbook.",
    gainedMonth_one:
      "It may have been credited a few days earlier, in time for that month's interest. Check its date in the passbook.",
    gainedMonth_other:
      "Any one of these may have been credited a few days earlier, in time for its month's interest. Check their dates in the passbook.",
    extraDeposit_one: 'It may be recorded twice, or never have reached the account.',
    extraDeposit_other:
      'Any one of these may be recorded twice, or never have reached the account.',
    extraAmount_one: 'It may be recorded twice, or have been credited after 31 March.',
    extraAmount_other:
      'Any one of these may be recorded twice, or have been credited after 31 March.',
    missingDeposit:
      'Look in the passbook for {{amount}} credited between {{firstDate}} and {{lastDate}}.',
    missingAmount:
      'Look for a deposit in March that is not recorded here. Check also that the line you copied is not from April.',
    uncreditedInterest:
      'Copy the balance from the line that adds the interest. If there is none, ask the counter to update the passbook.',
    unknown:
      'Check the figure you typed. Then match an earlier year, to find where the difference begins.',
  },
  adjustment: {
    offer: 'Or go by the passbook',
    preview:
      "The difference then shows as “Brought forward”, and later years build on the passbook's figure. You can remove it at any time.",
    clearsDefaults: '{{fys}} will then show as “Not recorded” instead of missed.',
    title: "The passbook's figure is in use",
    message: 'The difference shows as “Brought forward”, apart from deposits and interest.',
    remove: 'Remove the adjustment',
  },
  confirmedYears: {
    title: 'Confirmed years',
    matched: 'Matches your entries',
    less: 'Adjusted down by {{amount}}',
    more: 'Adjusted up by {{amount}}',
    remove: 'Remove the confirmation of {{fy}}',
  },
  toast: {
    matched: 'It matches. {{fy}} is confirmed.',
    accepted: "{{fy}} now uses the passbook's figure.",
    removed: '{{fy}} is no longer confirmed.',
  },
} as const;
