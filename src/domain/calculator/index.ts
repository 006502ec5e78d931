export * from './goalDeposit';
export * from './planAge';
export * from './planGrowth';
export * from './presentValue';
