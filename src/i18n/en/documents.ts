export const documents = {
  xlsx: { title: 'Excel (XLSX)', subtitle: 'A spreadsheet that you can edit' },
  pdf: { title: 'PDF', subtitle: 'Ready to print or send' },
  preparing: 'Making the file…',
  writeFailed: 'The file could not be saved, so nothing was shared. Free up space and try again.',
  shareFailed: 'Sharing could not be opened. Try again.',
  byline: 'Tanaya · Sukanya savings calculator and passbook',
  sheetTitle: 'Tanaya · {{title}}',
  total: 'Total',
} as const;
