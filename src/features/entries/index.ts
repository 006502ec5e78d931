export { ConfirmedBalanceNotice } from './ConfirmedBalanceNotice';
