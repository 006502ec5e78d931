export const calculator = {
  result: {
    maturity: 'Maturity amount',
    balance: 'Year {{year}} balance',
    monthAndAge: '{{month}}, at\u00a0about\u00a0age\u00a0{{age}}',
    monthAndShortAge: '{{month}}, age\u00a0{{age}}',
    invested: 'Total invested',
    interest: 'Total interest',
    investedByThen: 'Invested by then',
    interestByThen: 'Interest by then',
    invalid: 'Correct the marked field below.',
  },
  chart: {
    label: 'Chart of the amount invested and the interest, year by year',
    value: 'Year {{year}}: balance {{balance}}, invested {{invested}}, interest {{interest}}',
    firstYear: 'Year 1',
    depositsEnd: 'Deposits end',
    showMaturity: 'Show maturity',
  },
  deposit: {
    label: 'Deposit amount',
    slider: 'Adjust the deposit',
    caption: {
      monthly: 'Deposit each month, by\u00a0the\u00a05th',
      yearly: 'Deposit each year, by\u00a05\u00a0April',
    },
    range: '{{minimum}} to {{maximum}}, in\u00a0steps\u00a0of\u00a0₹50',
  },
  startYear: {
    label: 'Start year',
    explanation: 'Financial years, 1\u00a0April to 31\u00a0March',
    upcoming: 'This year and later',
    past: 'Earlier years',
  },
  rate: {
    label: 'Interest rate',
    hint: 'Assumes this rate for all 21\u00a0years.',
    outOfRange: 'Enter a rate above 0 and up to {{maximum}}.',
    tooPrecise: 'Use at most two decimals in the rate.',
  },
  age: {
    label: 'Her age',
    placeholder: 'Optional',
    invalid: 'Enter her age in whole years, 0 to {{maximum}}.',
    tooOld: 'A new account must open before age 10.',
    notBorn: 'She was not yet born in that start year.',
  },
  goal: {
    title: 'Set a goal',
    options: 'Deposit needed at {{rate}}%',
    target: 'Amount you want at maturity',
    lakh: '₹{{lakhCount}} lakh',
    use: 'Use',
    noTarget: 'Enter your goal above',
    fallsShort: 'The limit. Reaches only {{amount}}',
    unreachable: 'The most the scheme can give is {{amount}}.',
  },
  inflation: {
    title: 'In today’s rupees',
    label: 'Inflation',
    hint: 'What the maturity amount would buy today, if prices rise this much each year.',
    invalid: 'Enter inflation from 0 to {{maximum}}.',
  },
  open: 'Go to Calculator',
  viewLedger: 'View Ledger',
  assumptions: {
    monthly:
      'An estimate for an account opened on 1 April, with a deposit by the 5th of each month for 15 years. It matures after 21 years. The government sets the real rate each quarter.',
    yearly:
      'An estimate for an account opened on 1 April, with a deposit by 5 April each year for 15 years. It matures after 21 years. The government sets the real rate each quarter.',
  },
} as const;
