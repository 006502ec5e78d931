export const common = {
appName: 'Tanaya', back: 'Back', close: 'Close', cancel: 'Cancel', done: 'Done', save: 'Save', edit: 'Edit', delete: 'Delete', undo: 'Undo', tryAgain: 'Try again', loading: 'Loading', moreOptions: 'More options',
note: 'Note (optional)', todayWithDate: 'Today, {{date}}', chooseDate: 'Choose a date',
notAffiliated: 'Tanaya is an independent estimation tool. It is not linked to any government body or bank, and it carries out no transactions.',
discard: { title: 'Discard your changes?', message: 'What you entered here has not been saved.', confirm: 'Discard', cancel: 'Keep editing' },
mode: { label: 'How often', monthly: 'Monthly', yearly: 'Yearly' },
amountPerPeriod: { monthly: '{{amount}} a month', yearly: '{{amount}} a year' },
method: { label: 'Mode of payment', cash: 'Cash', cheque: 'Cheque', online: 'Online' },
amountProblem: { notAnAmount: 'Enter an amount in whole rupees.', belowMinimum: 'Enter at least {{minimum}}.', aboveMaximum: 'Enter at most {{maximum}}.', notMultiple: 'Use a multiple of ₹50, such as {{example}}.' },
rateProblem: 'Enter a rate above 0 and up to 20, with at most two decimals.',
missingProfile: { title: 'This profile is no longer here', message: 'It may have been deleted, or replaced by a backup.', action: 'Go to Passbook' },
} as const;
