export * from './backup';
export { DataError, type DataProblem } from './DataError';
export type { DataUpdate } from './dataStore';
export { hasRecords } from './emptyData';
export * from './hooks';
export { StoresProvider, useStores } from './StoresProvider';
export * from './updates';
