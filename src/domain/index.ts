export * from './dates';
export * from './digits';
