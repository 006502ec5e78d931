export { AccountStatementSheet } from './AccountStatementSheet';
export { TaxStatementScreen } from './TaxStatementScreen';
