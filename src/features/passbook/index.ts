export { PassbookScreen } from './PassbookScreen';
