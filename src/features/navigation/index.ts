export { AccountRoute, type AccountScreenProps } from './AccountRoute';
export * from './hrefs';
