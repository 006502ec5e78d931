export const settings = {
  title: 'Settings',
  ratesHeading: 'Interest',
  appearanceHeading: 'Appearance',
  dataHeading: 'Your data',
  rateLabel: 'Interest rate a year',
  defaultRate: {
    title: 'Default rate',
    subtitle: 'For the Calculator',
    explanation:
      'The Calculator starts with this rate. Passbook balances use the rate history instead.',
    hint: "This quarter's rate is {{rate}}%.",
    saved: 'Default rate set to {{rate}}%',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    title: 'Language',
    system: 'System',
  },
  rates: {
    title: 'Rate history',
    confirmedThrough: 'Confirmed to {{date}}',
    thisQuarter: 'This quarter · {{quarter}}',
    period: '{{firstMonth}}\u00a0{{firstYear}} to {{lastMonth}}\u00a0{{lastYear}}',
    periodInYear: '{{firstMonth}} to {{lastMonth}}\u00a0{{lastYear}}',
    chart: {
      range: '{{lowest}}% to {{highest}}%',
      description: 'Between {{lowest}}% and {{highest}}% since {{firstYear}}',
    },
    assumed: {
      title: 'Is it still {{rate}}%?',
      message: 'Assumed until you confirm it or add the new rate.',
      confirm: 'Confirm',
    },
    assumedHeading: 'Earlier quarters, still assumed',
    ownHeading: 'Your rates',
    officialHeading: 'Official rates',
    officialRate: 'Used in place of the official {{rate}}%',
    source:
      'Official rates are from the National Savings Institute. App updates bring new ones and never change yours.',
    add: 'Add rate',
    edit: 'Edit rate',
    saved: '{{rate}}% saved for {{quarter}}',
    deleted: 'Your rate for {{quarter}} is deleted',
    form: {
      subtitle: "It applies to every daughter's balance.",
      quarter: 'Quarter',
      duplicateQuarter:
        'You already have a rate for this quarter. Edit that one, or choose another quarter.',
      override: 'Yours replaces the official {{rate}}% for this quarter.',
    },
  },
  erase: {
    title: 'Erase all data',
    subtitle: 'Removes everything from this phone',
    noBackupWarning: 'Your latest records have no backup.',
    backUpFirst: 'Back up first',
  },
} as const;
