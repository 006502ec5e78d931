export { MatchScreen } from './MatchScreen';
export { useConfirmations } from './useConfirmations';
