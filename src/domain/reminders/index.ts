export * from './reminderDates';
export * from './reminderRecords';
