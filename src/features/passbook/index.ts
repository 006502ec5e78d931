export { ProfileScreen } from './detail/ProfileScreen';
export { PassbookScreen } from './list/PassbookScreen';
export { YearScreen } from './year/YearScreen';
