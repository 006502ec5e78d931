export { ExportSheet } from './ExportSheet';
export type * from './types';
