export * from './batchCheck';
export * from './dayFirstDate';
export * from './depositSchedule';
export * from './passbookLines';
export * from './schedulePreview';
export * from './startingBalance';
