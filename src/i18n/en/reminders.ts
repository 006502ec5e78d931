export const reminders = {
  title: 'Reminders',
  summary: {
    none: 'Never miss the 31 March deadline',
    next: 'Next: {{day}} {{month}}, for {{name}}',
    blocked: 'Paused: notifications are off',
  },
  hero: {
    deadlineLabel: 'The financial year ends on',
    deadlineMessage: 'Pay at least {{minimum}} each year.',
    lastDepositLabel: 'Last day to deposit',
    lastDepositMessage: 'Her 15 years of deposits end then.',
    nextLabel: 'Next reminder',
    nextMessage: 'For {{name}}',
  },
  footnote:
    'Reminders come at about {{hour}} am and work offline. They never show an amount or a balance.',
  annual: {
    title: 'Before 31 March',
    description: 'Once a year, in time to pay the minimum.',
    optionLabel: 'How many days before',
    option: '{{dayCount}} days',
  },
  monthly: {
    title: 'Every month',
    description: 'Money paid in by the 5th earns interest that month.',
    optionLabel: 'Day of the month',
    option: { day1: '1st', day2: '2nd', day3: '3rd', day4: '4th' },
  },
  fyStart: {
    title: 'On 1 April',
    description: 'Money paid in by 5 April earns interest all year.',
  },
  tip: {
    title: 'Pay early, earn more',
    message:
      'Paying ₹1.5 lakh a year by 5\u00a0April, not on 31\u00a0March, earns about ₹5.4 lakh more over a full 21 years at 8.2%.',
  },
  nextDate: 'Next: {{date}}',
  paused: 'Paused until notifications are on',
  noDateLeft: 'None left: deposits end on {{date}}.',
  ended: {
    depositsEnded: 'No more deposits are due',
    matured: 'This account has matured',
    closed: 'This account is closed',
    message: 'No reminders are needed.',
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
    checkFailed: 'Your phone could not turn on notifications. Try again.',
    settingsFailed: 'Could not open settings. Find Tanaya in your phone’s Settings app.',
  },
  permissionSheet: {
    title: 'Allow notifications',
    message:
      'Your phone will ask next. Tanaya sends only the reminders that you turn on, like this one.',
    continue: 'Continue',
    notNow: 'Not now',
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
