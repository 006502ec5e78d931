export const plans = {
  title: 'Saved plans',
  terms: '{{rate}}% · from {{fy}}',
  growsTo: 'Grows to {{amount}}',
  openHint: 'Opens it in the Calculator',
  deletePlan: 'Delete the plan of {{plan}}',
  deleted: 'Plan deleted',
  noProfile: 'No profile',
  footnote: 'Tap a plan to open it in the Calculator.',
  empty: {
    title: 'No saved plans yet',
    message: 'Try a deposit in the Calculator, then tap “Save\u00a0as\u00a0plan” to keep it here.',
  },
  save: {
    title: 'Save as plan',
    question: 'Who is this plan for?',
    noProfileHint: 'Shows only in Saved plans',
    firstProfileHint: 'Add a daughter in Passbook to save plans under her name.',
    saved: 'Plan saved',
    savedFor: 'Plan saved for {{name}}',
  },
} as const;
