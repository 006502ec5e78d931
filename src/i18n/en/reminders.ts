export const reminders = {
  title: 'Reminders',
  summary: {
    none: 'Never miss the 31 March deadline',
    next: 'Next: {{day}} {{month}}, for {{name}}',
    blocked: 'Paused: notifications are off',
  },
  intro: {
    title: 'Never miss a year',
    message: 'The account needs at least {{minimum}} by 31 March each year.',
    nextLabel: 'Next reminder',
    nextMessage: 'For {{name}}, at about {{hour}} am',
  },
  footnote:
    'Reminders come at about {{hour}} am and work offline. They never show an amount or a balance.',
  annual: {
    title: 'Before 31 March',
    description: 'Once a year, ahead of the last day to pay.',
    optionLabel: 'How many days before',
    option: '{{dayCount}} days',
  },
  monthly: {
    title: 'Every month',
    description: 'Money paid in by the 5th earns interest that month.',
    optionLabel: 'Day of the month',
    option: { 1: '1st', 2: '2nd', 3: '3rd', 4: '4th' },
  },
  fyStart: {
    title: 'On 1 April',
    description:
      'Paying ₹1,50,000 by 5 April each year, not on 31 March, leaves about ₹5.4 lakh more after 21 years at 8.2%.',
  },
  switchLabel: '{{title}}, for {{name}}',
  nextDate: 'Next: {{date}}',
  paused: 'Paused until notifications are on',
  noDateLeft: 'None left: the last day to deposit is {{date}}.',
  ended: {
    depositsEnded: 'No more deposits are due',
    matured: 'This account has matured',
    closed: 'This account is closed',
    message: 'It needs no reminders.',
  },
  empty: {
    title: 'Add a daughter first',
    message: 'Then choose when to be reminded to pay into her account.',
    action: 'Add daughter',
  },
  permission: {
    title: 'Notifications are off',
    denied: 'Your reminders will not come until you allow notifications in your phone’s settings.',
    undetermined: 'Your reminders will not come until you allow notifications on this phone.',
    toast: 'Allow notifications in your phone’s settings to get reminders.',
    openSettings: 'Open settings',
    allow: 'Allow',
    settingsFailed: 'Could not open settings. Find Tanaya in your phone’s Settings app.',
  },
  failure: {
    notScheduled_one: 'Your phone could not set a reminder, so it is off. Try turning it on again.',
    notScheduled_other:
      'Your phone could not set {{count}} reminders, so they are off. Try turning them on again.',
    overLimit: 'Up to {{limit}} reminders can be on. Turn one off to add another.',
    notUpdated: 'Your phone could not update the reminders. Open Tanaya again to retry.',
  },
  notification: {
    channelName: 'Deposit reminders',
    annual: {
      title: 'Deposit for {{name}} by 31 March',
      body: 'The financial year ends soon. Already paid? Tap to record it.',
    },
    monthly: {
      title: 'This month’s deposit for {{name}}',
      body: 'Pay by the 5th to earn this month’s interest. Tap to record it.',
    },
    fyStart: {
      title: 'A new deposit year for {{name}}',
      body: 'Pay by 5 April to earn interest for the whole year. Tap to record it.',
    },
  },
} as const;
