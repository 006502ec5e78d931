export * from './confirmations';
export * from './depositEdits';
export * from './familyTotals';
export * from './fyProgress';
export * from './paise';
export * from './passbookEntries';
export * from './passbookYears';
export * from './profileDates';
