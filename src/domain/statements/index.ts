export * from './assumedRatePeriods';
export * from './statementEntries';
export * from './taxSummary';
