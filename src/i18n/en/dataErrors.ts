export const dataErrors = {
  writeFailed:
    'Could not save, so nothing was changed. Free some space on your phone and try again.',
  storageFull:
    'Not saved: Tanaya cannot hold more records. Make a backup, then delete a profile you no longer need.',
  eraseIncomplete:
    'Your records are erased, but a few leftovers could not be removed. Tanaya will try again when you next open it.',
  notLoaded: 'Not saved: your records have not been opened yet.',
  unreadable: 'Those records could not be read, so nothing was changed.',
  invalidRecord: 'Not saved: one of the values is not allowed.',
  duplicateRecord: 'Not saved: this is already recorded.',
  missingProfile: 'Not saved: that profile no longer exists.',
  entryOutsidePeriod:
    "Not saved: the entry of {{date}} would fall outside the dates of {{name}}'s account.",
  balanceOutsidePeriod:
    "Not saved: the passbook balance for {{fy}} would fall outside the dates of {{name}}'s account.",
  aboveFyMaximum: "Not saved: {{name}}'s deposits in {{fy}} would go over the ₹1,50,000 limit.",
  overdrawn:
    "Not saved: {{name}}'s balance would go below zero in {{fy}}. Change that year's withdrawal first.",
} as const;
