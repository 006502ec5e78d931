export const more = {
  toolsHeading: 'Tools',
  appHeading: 'This app',
  reminders: 'Reminders',
  branches: {
    title: 'Branch Finder',
    subtitle: 'Post offices and banks by PIN code',
  },
  guide: {
    title: 'Rules & Forms',
    subtitle: 'Deposits, withdrawal, revival, tax',
  },
  taxStatement: {
    title: 'Tax statement',
    subtitle: "A year's deposits, for your tax return",
  },
  settings: {
    title: 'Settings',
    subtitle: 'Rates, theme, language, backup',
  },
  about: {
    title: 'About',
    subtitle: 'Independent estimation tool',
  },
} as const;
