export { CopyOverviewScreen } from './CopyOverviewScreen';
export { TypeLinesScreen } from './lines/TypeLinesScreen';
export { RepeatDepositScreen } from './repeat/RepeatDepositScreen';
export { StartingBalanceScreen } from './StartingBalanceScreen';
