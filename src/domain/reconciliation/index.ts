export * from './balanceComparison';
export type { DifferenceCause } from './differenceCause';
export * from './revival';
