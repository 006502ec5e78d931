export const ledger = {
  title: 'Ledger',
  summary: {
    monthly: '{{amount}} a month at {{rate}}% · 21\u00a0years',
    yearly: '{{amount}} a year at {{rate}}% · 21\u00a0years',
  },
  invested: 'Invested',
  interest: 'Interest',
  maturity: 'Maturity',
  columns: {
    year: 'Year',
    fy: 'Financial year',
    opening: 'Opening',
    deposit: 'Deposit',
    interest: 'Interest',
    closing: 'Closing',
  },
  rowLabel:
    'Year {{year}}, {{fy}}: opening {{opening}}, deposit {{deposit}}, interest {{interest}}, closing {{closing}}.',
  depositsEnd: 'Deposits end. The balance keeps earning.',
  scrollHint: 'Swipe sideways to see every column.',
  assumption: {
    monthly:
      'Assumes an account opened on 1 April, each deposit made by the 5th, and a fixed rate. The government sets the real rate each quarter.',
    yearly:
      'Assumes an account opened on 1 April, each deposit made by 5 April, and a fixed rate. The government sets the real rate each quarter.',
  },
  export: {
    action: 'Export',
    title: 'Export ledger',
    subtitle: 'Your plan, its totals and all 21 years',
  },
  invalidPlan: {
    title: 'This ledger cannot be shown',
    message:
      'The link has a missing or wrong amount, rate or year. Enter your plan in the Calculator.',
  },
  document: {
    title: 'Sukanya Samriddhi 21-year ledger',
    fileName: 'ledger',
  },
} as const;
