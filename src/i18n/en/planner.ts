export const planner = {
  daughter: 'Daughter',
  empty: {
    title: 'See what her account will become',
    message:
      'Add your daughter to see when she can withdraw, how much, and what she gets at maturity.',
    action: 'Add daughter',
  },
  withdrawal: {
    title: 'Withdrawal for education',
    eligible: 'Eligible',
    notEligible: 'Not eligible yet',
    status: {
      notEligible:
        'She turns 18 on <bold>{{date}}</bold>. It opens then, or when she completes 10th standard.',
      tenthPassed:
        'She has completed 10th standard, so withdrawals are open. She turns 18 on <bold>{{date}}</bold>.',
      adult: 'She turned 18 on <bold>{{date}}</bold> and can withdraw.',
    },
    previousBalance: 'Balance, {{date}}',
    half: '50% of that',
    withdrawn: 'Taken so far',
    remaining: 'Left this year',
    zeroLimit: {
      noPreviousBalance: 'No balance in previous year',
      instalmentTaken: "She has taken this year's instalment. Only one is allowed each year.",
      instalmentPeriodEnded: 'The five years for instalments are over.',
      limitUsed: 'She has taken all that is allowed.',
      accountEnded: 'This account has ended.',
    },
    documents:
      'The office will ask for her admission offer or fee slip. She cannot take more than the fees shown there.',
  },
  projection: {
    keepPaying: 'If you keep paying {{deposit}}',
    pay: 'If you pay {{deposit}}',
    payIncreasing: 'If you pay {{deposit}}, rising {{percent}}% a year',
    noDeposits: 'With no more deposits',
    sameRate: 'on {{date}}, if the rate stays at {{rate}}%',
    newRate: 'on {{date}}, if the rate becomes {{rate}}%',
    afterWithdrawal: 'This is after she takes out {{amount}}.',
    change: 'Change the plan',
    assumptions: {
      monthly:
        'An estimate: it assumes a deposit on each 5th from next month, within the ₹1,50,000 yearly limit.',
      yearly:
        'An estimate: it assumes a deposit on each 5 April from the next financial year, within the ₹1,50,000 yearly limit.',
      none: 'An estimate: the government sets the rate each quarter.',
    },
  },
  amountPrompt: {
    title: 'How much will you save for her?',
    message: 'No deposits are recorded yet. Enter an amount to see what she gets on {{date}}.',
    action: 'Enter an amount',
  },
  chart: {
    today: 'Today',
    recorded: 'Recorded',
    projected: 'Projected',
    description:
      'Chart of her balance. Recorded: {{balance}} today. Projected: {{finalBalance}} on {{date}}.',
    endedDescription: 'Chart of her recorded balance, which ends at {{finalBalance}} on {{date}}.',
  },
  depositsEnded: {
    title: 'The deposit years are over',
    message: 'You have nothing more to pay. The balance keeps earning until {{date}}.',
  },
  ended: {
    matured: {
      caption: 'Estimated amount at maturity',
      detail: 'Matured on {{date}}',
      title: 'Her account has matured',
      message:
        'It earns no more interest. To collect the money, ask for the closure form: Form-4, or SB-7A at a post office.',
    },
    closed: {
      caption: 'Estimated amount at closing',
      detail: 'Closed on {{date}}',
      title: 'This account was closed early',
      message: 'There is nothing more to plan. Its entries stay in the Passbook.',
    },
  },
  timeline: {
    upcoming: {
      lastDeposit: 'Last day to deposit',
      marriageClosure: 'Closure for marriage',
      eighteenthBirthday: 'She turns 18',
      maturity: 'Account matures',
      closure: 'Account closes',
    },
    past: {
      lastDeposit: 'Deposits ended',
      marriageClosure: 'Closure for marriage',
      eighteenthBirthday: 'She turned 18',
      maturity: 'Account matured',
      closure: 'Account closed',
    },
    canTake: '{{date}} · can take up to',
    marriage: 'From {{date}} · for a wedding at 18+',
  },
  changes: {
    title: 'Try a change',
    scenario: 'Deposits and rate',
    rateOnly: 'Future rate',
    scenarioDetail: '{{deposit}} at {{rate}}%',
    increasingDetail: '{{deposit}} at {{rate}}%, rising {{percent}}% a year',
    rateDetail: '{{rate}}% a year',
    fromSavedPlan: 'From her saved plan',
    withdrawalPrompt: 'See what it would cost at maturity',
    withdrawalDetail_one: '{{amount}} in {{fy}}, as one sum',
    withdrawalDetail_other: '{{amount}} in {{count}} yearly instalments from {{fy}}',
    withdrawalCost: 'Costs {{amount}} at maturity',
    withdrawalReduced: 'Lowered to the most that the rules allow',
    withdrawalUnavailable: 'The rules allow no further withdrawal from this balance',
  },
  summary: {
    title: 'With your changes',
    more: '{{amount}} more',
    less: '{{amount}} less',
    same: 'No difference',
    before: 'At maturity, before',
    withdrawn: 'She takes out',
    lostInterest: 'Interest lost',
    after: 'At maturity, now',
    reset: 'Reset changes',
  },
  editor: {
    amount: { monthly: 'Deposit each month', yearly: 'Deposit each year' },
    increase: 'Yearly increase',
    increaseProblem: 'Enter a whole number from 0 to {{maximum}}.',
    rate: 'Future rate',
    rateHint: 'The rate applies from {{date}}.',
    result: 'At maturity',
    apply: 'Apply',
  },
  whatIf: {
    title: 'What if she withdraws',
    amount: 'Total to take out',
    limitHint: 'She can take up to {{limit}} in {{fy}}.',
    aboveLimit: "Enter at most {{limit}}, that year's limit.",
    useLimit: 'Use the full limit',
    year: 'Year',
    instalments: 'Instalments',
    instalmentCount_one: 'One sum',
    instalmentCount_other: '{{count}} yearly',
    result: 'Cost at maturity',
    breakdown:
      'The cost includes {{interest}} of lost interest. She still gets {{balance}} at maturity.',
    breakdownPrompt:
      'Enter an amount to see the interest she loses and what she still gets at maturity.',
    remove: 'Remove withdrawal',
  },
  actions: {
    title: 'Withdrawals',
    documents: 'What the office will ask for',
    documentsDetail:
      'Form-3 (SB-7C at a post office), with her admission offer or fee slip. The fees shown there cap the amount.',
    tenthPassed: 'Completed 10th standard?',
    tenthPassedDetail: 'Mark it in her profile',
    record: 'Record a withdrawal',
    recordDetail: 'Money that she has already taken out',
    rules: 'Withdrawal rules',
    rulesDetail: 'One sum, or up to five yearly instalments',
  },
} as const;
