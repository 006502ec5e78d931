export * from './balanceComparison';
export type { DifferenceCause } from './differenceCause';
export * from './missingDeposit';
export * from './revival';
