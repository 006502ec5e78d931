export { ReviveScreen } from './ReviveScreen';
