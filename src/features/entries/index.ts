export { ConfirmedBalanceNotice } from './ConfirmedBalanceNotice';
export { DepositScreen } from './DepositScreen';
export { useDeleteEntry } from './useDeleteEntry';
