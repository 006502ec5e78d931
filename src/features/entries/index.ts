export { ConfirmedBalanceNotice } from './ConfirmedBalanceNotice';
export { DepositScreen } from './DepositScreen';
export { MissingEntryScreen } from './MissingEntryScreen';
export { useDeleteEntry } from './useDeleteEntry';
